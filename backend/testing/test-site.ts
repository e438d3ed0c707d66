import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import { openDatabase } from '@/database/open';
import { appointModerator } from '@/features/moderation/appoint';
import { readSettings } from '@/foundation/settings';
import { buildServer } from '@/server/build-server';
import { Site } from './client';
import { POSTGRES_URL, scratchDatabase } from './scratch-database';

/** Sets the process's clock. In January, UTC is also Lisbon's wall clock. */
export const setClock = (time) => vi.setSystemTime(new Date(time.endsWith('Z') ? time : `${time}Z`));

export const eventually = (check) => vi.waitFor(check, { timeout: 10_000, interval: 25 });

/** A real server on a real database for this file's tests. Each starts empty, on Wednesday 13 January 2027 at 17:00. */
export function useSite(environment = {}) {
  const site = new Site();
  let scratch;

  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-13T17:00Z') });
    scratch = POSTGRES_URL ? await scratchDatabase() : undefined;
    site.database = await openDatabase({ databaseUrl: scratch?.url });
    site.db = site.database.db;
    site.logs = [];
    const { app, context } = await buildServer({
      settings: readSettings(environment),
      database: site.database,
      pushSender: { send: (token, payload) => site.sendPush({ token, ...payload }) },
      logger: { level: 'trace', stream: { write: (line) => site.logs.push(line) } },
    });
    const { url, cities, universities } = await Site.at(await app.listen({ port: 0, host: '127.0.0.1' }));
    Object.assign(site, { app, context, url, cities, universities });
  });

  beforeEach(async () => {
    setClock('2027-01-13T17:00');
    await site.context.alerts.drain();
    for (const table of ['occurrences', 'nights', 'users', 'artists', 'sign_in_attempts'])
      await site.db.execute(sql.raw(`delete from ${table}`));
    site.pushes = [];
    site.sendPush = async (push) => void site.pushes.push(push);
  });

  afterAll(async () => {
    await site.app.close();
    await site.database.close();
    await scratch?.drop();
    expect(site.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });

  site.moderator = async (profile) => {
    const person = await site.member(profile);
    await appointModerator(site.db, person.username);
    return person;
  };
  site.rows = async (query) => (await site.db.execute(sql.raw(query))).rows;
  /** Every row of every table, as text. */
  site.dump = async () => {
    const tables = await site.rows(`select tablename from pg_tables where schemaname = 'public' order by 1`);
    const dumped = {};
    for (const { tablename } of tables)
      dumped[tablename] = (await site.rows(`select t::text as row from ${tablename} t order by 1`)).map(
        ({ row }) => row,
      );
    return dumped;
  };
  return site;
}
