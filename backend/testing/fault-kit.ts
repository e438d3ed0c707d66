import { afterAll } from 'vitest';
import { Caller, Site } from './client';
import { scratchDatabase } from './scratch-database';
import { removeFolder, startServer, temporaryFolder } from './server-process';

/** Folders, databases and server processes that are cleared away after the tests of a file or a `describe`. */
export function useFaultKit() {
  const cleanUps = [];
  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });

  return {
    defer: (cleanUp) => cleanUps.push(cleanUp),

    folder() {
      const folder = temporaryFolder();
      cleanUps.push(() => removeFolder(folder));
      return folder;
    },

    async postgresUrl() {
      const { url, drop } = await scratchDatabase();
      cleanUps.push(drop);
      return url;
    },

    /** A server process, with a client of it as `site`. `as` brings someone's session to it. */
    async serve(env, options) {
      const server = await startServer({ env, ...options });
      cleanUps.push(() => server.stop('SIGKILL'));
      return { ...server, site: await Site.at(server.url), as: ({ token }) => new Caller(server.url, token) };
    },
  };
}

const jsonLinesOf = (server) =>
  server
    .output()
    .split('\n')
    .slice(0, -1)
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));

export const pushesOf = (server) => jsonLinesOf(server).flatMap(({ push }) => push ?? []);
export const errorsOf = (server) => jsonLinesOf(server).filter(({ level }) => level >= 50);
