import { loadCatalogs } from '@/features/catalog/load-catalogs';
import type { Settings } from '@/server/settings';
import type { Database } from './database';

/** Opens, migrates and, the first time, fills the catalogs. With neither setting the database is in memory. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Partial<Pick<Settings, 'databaseUrl' | 'dataDir'>>): Promise<Database> {
  const database = databaseUrl
    ? await (await import('./postgres')).openPostgres(databaseUrl)
    : await (await import('./embedded')).openEmbedded(dataDir);
  await loadCatalogs(database.db);
  return database;
}
