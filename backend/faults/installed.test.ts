import { describe, expect, test } from 'vitest';
import { useFaultKit } from '@/testing/fault-kit';

// scripts/check-package.ts runs this against each copy that it installs.
describe.runIf(process.env.INSTALLED_COMMAND).each(['serve', 'demo'])('an installed nightlife %s', (command) => {
  const kit = useFaultKit();

  test('has the web app, the gazetteer and the image library', async () => {
    const { url, site } = await kit.serve({}, { command });

    const page = await (await fetch(url)).text();
    const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => new URL(path, url));
    expect(scripts).not.toEqual([]);
    for (const script of scripts) expect((await fetch(script)).headers.get('content-type')).toContain('javascript');

    const organizer = await site.organizer();
    const [match] = await organizer.list(`/geo/search?q=${encodeURIComponent('Praça da República, Coimbra')}`);
    expect(match.cityId).toBe(site.cities.Coimbra);
    const night = await organizer.publish({ lat: match.lat, lng: match.lng });
    expect((await fetch(url + night.posterUrl)).headers.get('content-type')).toBe('image/jpeg');
  });
});
