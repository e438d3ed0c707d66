import { existsSync } from 'node:fs';
import { explainFailure, OperatorError } from '@/foundation/operator-error';
import type { Settings } from '@/foundation/settings';
import { clusterFolderIn } from './data-folder';
import type { Database } from './database';
import { isFromLaterRelease, schemaVersionOf } from './schema-version';

/** With neither setting the database is in memory. */
export type DatabasePlace = Partial<Pick<Settings, 'databaseUrl' | 'dataDir'>>;

/** The setting to name in a message. The address itself may hold a password. */
export function settingFor({ databaseUrl, dataDir }: DatabasePlace): string {
  if (databaseUrl) return 'DATABASE_URL';
  return dataDir ? `DATA_DIR ${dataDir}` : 'The in-memory database';
}

async function connect({ databaseUrl, dataDir }: DatabasePlace): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).connectPostgres(databaseUrl)
    : (await import('./embedded')).connectEmbedded(dataDir);
}

/** Opens the database, creating it the first time, and migrates it. */
export function openDatabase(place: DatabasePlace): Promise<Database> {
  return explainFailure(`${settingFor(place)} cannot be used`, async () => {
    const database = await connect(place);
    const version = await schemaVersionOf(database.db);
    if (version && isFromLaterRelease(version)) throw new Error('it was upgraded by a later release of nightlife');
    await database.migrate();
    return database;
  });
}

/** Opens a database as it stands, for commands that must not make an empty one out of a mistyped setting. */
export function openExistingDatabase(place: DatabasePlace): Promise<Database> {
  const missing = new OperatorError(`${settingFor(place)} holds no nightlife database.`);
  return explainFailure(`${settingFor(place)} cannot be used`, async () => {
    if (!place.databaseUrl && !existsSync(clusterFolderIn(place.dataDir ?? ''))) throw missing;
    const database = await connect(place);
    if (!(await schemaVersionOf(database.db))) throw missing;
    return database;
  });
}
