import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '@/database/database';

const MARKS_A_BATCH = 5000;

/** Makes `archived` say which marks have ended. It is also taken back, in case the clock had jumped ahead. */
export async function archiveMarks(db: Db) {
  const now = new Date().toISOString();
  const flipBatch = async (which: ReturnType<typeof sql>) => {
    const flipped = await rowsOf(
      db,
      sql`
      update attendances set archived = not archived
      where ctid = any(array(select ctid from attendances where ${which} limit ${MARKS_A_BATCH} for no key update skip locked))
      returning true`,
    );
    return flipped.length === MARKS_A_BATCH;
  };
  while (await flipBatch(sql`not archived and end_at <= ${now}`));
  while (
    await flipBatch(sql`archived and occurrence_id = any(array(select id from occurrences where end_at > ${now}))`)
  );
}
