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
import { askServer, type Order } from './control';
import { serve } from './serve';

async function loadSettings(): Promise<Settings> {
  if (existsSync('.env')) await explainFailure('.env cannot be read', () => process.loadEnvFile());
  return readSettings(process.env);
}

async function withDatabase<Result>(opening: Promise<Database>, work: (database: Database) => Promise<Result>) {
  const database = await opening;
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** On PostgreSQL a command needs no help from the servers. */
const askRunningServer = ({ databaseUrl, dataDir }: Settings, order: Order) =>
  databaseUrl ? undefined : askServer(dataDir, order);

const HELP_ENDING = `
Settings, from the environment or ./.env (.env.example has their defaults):
${SETTING_DESCRIPTIONS.map(([name, description]) => `  ${name.padEnd(22)}${description}`).join('\n')}

Examples:
  nightlife demo
  PORT=8080 DATA_DIR=./data nightlife serve
  nightlife backup nightlife.backup
  DATABASE_URL=postgres://user:password@host/name nightlife restore nightlife.backup

moderator and backup work while the server runs. Stop it before restore.`;

const program = new Command('nightlife')
  .description('The server of University Nightlife Guide.')
  .showHelpAfterError('Run nightlife --help for the commands and settings.')
  .addHelpText('after', HELP_ENDING);

program
  .command('serve')
  .description('serve the API, the socket and the web app')
  .action(async () => {
    const settings = await loadSettings();
    await withDatabase(openDatabase(settings), (database) => serve(settings, database));
  });

program
  .command('demo')
  .description('serve sample nights from a throw-away database')
  .action(async () => {
    const settings = await loadSettings();
    await withDatabase(openDatabase({}), (database) => serve(settings, database, fillDemo));
  });

program
  .command('moderator <username>')
  .description('make an account a moderator')
  .action(async (username: string) => {
    const settings = await loadSettings();
    const appointed =
      (await askRunningServer(settings, { appoint: username }))?.appointed ??
      (await withDatabase(openExistingDatabase(settings), ({ db }) => appointModerator(db, username)));
    if (!appointed) throw new OperatorError(`No account is named ${JSON.stringify(username)}.`);
    console.log('That account is now a moderator.');
  });

program
  .command('backup <file>')
  .description('write all the data, posters included, to a new file')
  .action(async (file: string) => {
    const settings = await loadSettings();
    const snapshot = (await askRunningServer(settings, { snapshot: true }))?.snapshot;
    await withDatabase(openExistingDatabase(snapshot ? { dataDir: snapshot } : settings), ({ db }) => backUp(db, file));
    console.log(`Backed up ${settingFor(settings)} to ${file}.`);
  });

program
  .command('restore <file>')
  .description('load a backup into an unused DATA_DIR or DATABASE_URL')
  .action(async (file: string) => {
    const backup = await checkBackupFile(file);
    const settings = await loadSettings();
    await withDatabase(openDatabase(settings), ({ db }) => restore(db, backup, settingFor(settings)));
    console.log(`Restored ${file} into ${settingFor(settings)}.`);
  });

try {
  await program.parseAsync();
  // Socket.IO's adapter, if it is closed during an outage, would keep the process alive with its retries.
  process.exit(0);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : rootCause(error).stack);
  process.exit(1);
}
