import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { backUp } from '@/database/backup/back-up';
import { checkBackupFile } from '@/database/backup/backup-file';
import { restore } from '@/database/backup/restore';
import type { Database } from '@/database/database';
import { openDatabase, openExistingDatabase, settingFor } from '@/database/open';
import { fillDemo } from '@/demo/fill-demo';
import { appointModerator } from '@/features/moderation/appoint';
import { rootCause } from '@/foundation/failures';
import { explainFailure, OperatorError } from '@/foundation/operator-error';
import { readSettings, SETTING_DESCRIPTIONS, type Settings } from '@/foundation/settings';
import { serve } from './serve';

async function withDatabase(
  open: (settings: Settings) => Promise<Database>,
  work: (settings: Settings, database: Database) => Promise<void>,
) {
  if (existsSync('.env')) await explainFailure('.env cannot be read', () => process.loadEnvFile());
  const settings = readSettings(process.env);
  const database = await open(settings);
  try {
    await work(settings, database);
  } finally {
    await database.close();
  }
}

const inMemory = () => openDatabase({});

const HELP_ENDING = `
Settings, from the environment or ./.env (.env.example has their defaults):
${SETTING_DESCRIPTIONS.map(([name, description]) => `  ${name.padEnd(22)}${description}`).join('\n')}

Examples:
  nightlife demo
  PORT=8080 DATA_DIR=./data nightlife serve
  nightlife backup nightlife.backup
  DATABASE_URL=postgres://user:password@host/name nightlife restore nightlife.backup

One process at a time opens a DATA_DIR: stop the server before moderator, backup or restore.`;

const program = new Command('nightlife')
  .description('The server of University Nightlife Guide.')
  .showHelpAfterError('Run nightlife --help for the commands and settings.')
  .addHelpText('after', HELP_ENDING);

program
  .command('serve')
  .description('serve the API, the socket and the web app')
  .action(() => withDatabase(openDatabase, serve));

program
  .command('demo')
  .description('serve sample nights from a throw-away database')
  .action(() => withDatabase(inMemory, (settings, database) => serve(settings, database, fillDemo)));

program
  .command('moderator <username>')
  .description('make an account a moderator')
  .action((username: string) =>
    withDatabase(openExistingDatabase, async (_settings, { db }) => {
      if (!(await appointModerator(db, username)))
        throw new OperatorError(`No account is named ${JSON.stringify(username)}.`);
      console.log('That account is now a moderator.');
    }),
  );

program
  .command('backup <file>')
  .description('write all the data, posters included, to a new file')
  .action((file: string) =>
    withDatabase(openExistingDatabase, async (settings, { db }) => {
      await backUp(db, file);
      console.log(`Backed up ${settingFor(settings)} to ${file}.`);
    }),
  );

program
  .command('restore <file>')
  .description('load a backup into an unused DATA_DIR or DATABASE_URL')
  .action(async (file: string) => {
    const backup = await checkBackupFile(file);
    await withDatabase(openDatabase, async (settings, { db }) => {
      await restore(db, backup, settingFor(settings));
      console.log(`Restored ${file} into ${settingFor(settings)}.`);
    });
  });

try {
  await program.parseAsync();
  // Socket.IO's adapter, if it is closed during an outage, would keep the process alive with its retries.
  process.exit(0);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : rootCause(error).stack);
  process.exit(1);
}
