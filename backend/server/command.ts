import { existsSync } from 'node:fs';
import { Command } from 'commander';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/open';
import { fillDemo } from '@/demo/fill-demo';
import { appointModerator } from '@/features/moderation/appoint';
import { OperatorError } from './operator-error';
import { serve } from './serve';
import { readSettings, type Settings } from './settings';

async function withDatabase(
  work: (settings: Settings, database: Database) => Promise<void>,
  { inMemory = false } = {},
) {
  const settings = readSettings(process.env);
  const database = await openDatabase(inMemory ? {} : settings);
  await work(settings, database);
  await database.close();
}

const program = new Command('nightlife').description(
  'University Nightlife Guide. Settings come from the environment or ./.env.',
);

program
  .command('serve')
  .description('serve the API, the socket and the web app')
  .action(() => withDatabase(serve));

program
  .command('demo')
  .description('serve sample nights from a throw-away database')
  .action(() => withDatabase((settings, database) => serve(settings, database, fillDemo), { inMemory: true }));

program
  .command('moderator <username>')
  .description('make an account a moderator')
  .action((username: string) =>
    withDatabase(async (_settings, { db }) => {
      if (!(await appointModerator(db, username)))
        throw new OperatorError(`No account is named ${JSON.stringify(username)}.`);
      console.log('That account is now a moderator.');
    }),
  );

if (existsSync('.env')) process.loadEnvFile();
try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
