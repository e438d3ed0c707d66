import type { Point } from './distance';

export type Destination = Point & { venueName: string };
type System = 'ios' | 'android' | 'other';

export const systemOfBrowser = (userAgent: string): System => (/Android/.test(userAgent) ? 'android' : 'other');

export function directionsLink({ lat, lng, venueName }: Destination, system: System): string {
  const point = `${lat},${lng}`;
  // Brackets would end Android's label early, and encodeURIComponent leaves them.
  const label = encodeURIComponent(venueName).replace(/\(/g, '%28').replace(/\)/g, '%29');
  if (system === 'android') return `geo:${point}?q=${point}(${label})`;
  // Most computers have no app for `geo:`, and Apple's link opens in any browser. Without `ll`, `q` would be a search.
  return `${system === 'ios' ? 'maps:' : 'https://maps.apple.com/'}?daddr=${point}&ll=${point}&q=${label}`;
}
