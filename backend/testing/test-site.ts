import { once } from 'node:events';
import { createServer } from 'node:http';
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

/** Hands requests to each server in turn, and sockets to the first. */
async function balance(apps) {
  let turn = 0;
  const balancer = createServer((request, response) => apps[turn++ % apps.length].routing(request, response));
  balancer.on('upgrade', (...upgrade) => apps[0].server.emit('upgrade', ...upgrade));
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  return balancer;
}

/**
 * A real server on a real database for this file's tests. Each starts empty, on Wednesday 13 January 2027 at 17:00.
 * With `twoServers`, and on PostgreSQL, every other request goes to a second server.
 */
export function useSite(environment = {}, { twoServers = false } = {}) {
  const site = new Site();
  const servers = [];
  let scratch, balancer;

  async function addServer() {
    const database = await openDatabase({ databaseUrl: scratch?.url });
    const server = await buildServer({
      settings: readSettings(environment),
      database,
      pushSender: { send: (token, payload, signal) => site.sendPush({ token, ...payload }, signal) },
      logger: { level: 'trace', stream: { write: (line) => site.logs.push(line) } },
    });
    servers.push({ ...server, database, url: await server.app.listen({ port: 0, host: '127.0.0.1' }) });
  }

  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-13T17:00Z') });
    scratch = POSTGRES_URL ? await scratchDatabase() : undefined;
    site.logs = [];
    await addServer();
    if (twoServers && scratch) {
      await addServer();
      balancer = await balance(servers.map(({ app }) => app));
    }
    const { url, cities, universities } = await Site.at(
      balancer ? `http://127.0.0.1:${balancer.address().port}` : servers[0].url,
    );
    Object.assign(site, servers[0], { db: servers[0].database.db, url, cities, universities });
  });

  site.drainAlerts = () => Promise.all(servers.map(({ context }) => context.alerts.drain()));

  beforeEach(async () => {
    setClock('2027-01-13T17:00');
    await site.drainAlerts();
    for (const table of ['occurrences', 'nights', 'users', 'artists', 'sign_in_attempts', 'usage', 'decisions'])
      await site.db.execute(sql.raw(`delete from ${table}`));
    site.pushes = [];
    site.sendPush = async (push) => void site.pushes.push(push);
  });

  afterAll(async () => {
    balancer?.close().closeAllConnections();
    for (const { app, database } of servers) {
      await app.close();
      await database.close();
    }
    await scratch?.drop();
    expect(site.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });

  site.moderator = async (profile) => {
    const person = await site.member(profile);
    await appointModerator(site.db, person.username);
    return person;
  };
  /** People whose accounts are no longer new. */
  site.regulars = async (count) => {
    const people = await site.members(count);
    for (const { id } of people) await site.rows(`update users set created_at = '2027-01-01' where id = '${id}'`);
    return people;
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
