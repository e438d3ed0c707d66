import { isAnyOf, type Db } from '@/database/database';
import type { cities, universities } from '@/database/schema';
import { invalid } from '@/foundation/problem';

/** Checks that these distinct rows exist, and keeps them from being deleted until the transaction ends. */
export async function requireCatalogRows(
  tx: Db,
  table: typeof cities | typeof universities,
  field: string,
  ids: string[],
) {
  if (ids.length === 0) return;
  const rows = await tx.select({ id: table.id }).from(table).where(isAnyOf(table.id, ids)).for('key share');
  if (rows.length < ids.length) throw invalid({ [field]: 'unknown' });
}
