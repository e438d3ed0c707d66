import { renameSync, writeFileSync, mkdirSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { Site } from '../../backend/testing/client';
import { POSTGRES_URL, scratchDatabase } from '../../backend/testing/scratch-database';
import { runCommand, startServer } from '../../backend/testing/server-process';

export { expect };

/** Every test starts on Thursday 14 January 2027 at 19:00 in Lisbon. */
const START = '2027-01-14T19:00Z';
export const TONIGHT = '2027-01-14T23:00';

export const test = base.extend({
  serverSettings: [{}, { option: true }],

  /** The built server, on an empty database of its own, with a clock that the test can move. */
  site: async ({ serverSettings }, use, testInfo) => {
    mkdirSync(testInfo.outputDir, { recursive: true });
    const shiftFile = testInfo.outputPath('clock-shift');
    let shift;
    const setClock = (time) => {
      shift = Date.parse(time) - Date.now();
      writeFileSync(`${shiftFile}.next`, String(shift));
      renameSync(`${shiftFile}.next`, shiftFile);
    };
    setClock(START);

    const scratch = POSTGRES_URL ? await scratchDatabase() : undefined;
    const storage = scratch ? { DATABASE_URL: scratch.url } : { DATA_DIR: testInfo.outputPath('data') };
    const start = (env) =>
      startServer({
        env: { ...serverSettings, ...storage, CLOCK_SHIFT_FILE: shiftFile, ...env },
        nodeArgs: ['--import', new URL('shifted-clock.js', import.meta.url).href],
      });
    let server = await start();
    const site = await Site.at(server.url);

    await use(
      Object.assign(site, {
        setClock,
        now: () => Date.now() + shift,
        /** Lets time pass for the server and for a page. */
        async wait(page, seconds) {
          setClock(new Date(site.now() + seconds * 1000).toISOString());
          await page.clock.fastForward(seconds * 1000);
        },
        pushes: () => [...server.output().matchAll(/^\{"push".*$/gm)].map(([line]) => JSON.parse(line).push),
        stop: () => server.stop(),
        restart: async () => (server = await start({ PORT: new URL(server.url).port })),
        async publish(fields) {
          site.host ??= await site.organizer();
          return site.host.publish({ startAt: TONIGHT, ...fields });
        },
        async moderator() {
          const person = await site.member({ name: 'Test Moderator' });
          await site.stop();
          expect((await runCommand(['moderator', person.username], storage)).status).toBe(0);
          await site.restart();
          return person;
        },
      }),
    );
    await server.stop();
    await scratch?.drop();
  },

  /** Opens the app in a browser of its own, signed in as `person` if one is given. */
  open: async ({ browser, site }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (person, { path = '/', at, prepare, ...options } = {}) => {
      const origins = person
        ? [{ origin: site.url, localStorage: [{ name: 'session-token', value: person.token }] }]
        : [];
      const location = at && { geolocation: { latitude: at.lat, longitude: at.lng }, permissions: ['geolocation'] };
      const context = await browser.newContext({
        baseURL: site.url,
        storageState: { cookies: [], origins },
        permissions: [],
        ...location,
        ...options,
      });
      contexts.push(context);
      await context.clock.install({ time: site.now() });
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});
