import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import { sqlState } from '@/foundation/failures';

/** The database or a transaction on it. Inside a transaction use only `tx`: the embedded database would deadlock. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Set on PostgreSQL, where several servers may share the data. */
  pool?: Pool;
  /** Applies the migrations that it lacks. */
  migrate: () => Promise<void>;
  /** Upkeep that PostgreSQL does by itself and the embedded database does not. */
  maintain?: () => Promise<void>;
  /** Copies the embedded database's files as of one moment. Queries wait meanwhile. */
  copyTo?: (folder: string) => Promise<void>;
  close: () => Promise<void>;
}

const DEADLOCK = '40P01';

async function attempt<Result>(db: Db, turn: SQL, work: (tx: Db) => Promise<Result>, triesLeft = 4): Promise<Result> {
  try {
    return await db.transaction(async (tx) => {
      await tx.execute(turn);
      return work(tx);
    });
  } catch (error) {
    if (sqlState(error) !== DEADLOCK || triesLeft === 1) throw error;
    return attempt(db, turn, work, triesLeft - 1);
  }
}

/**
 * Runs `work` in a transaction beside others. To stay clear of deadlocks it locks one person, then nights, then their
 * occurrences, each in order of id. If PostgreSQL finds one all the same, it is run again.
 */
export const transact = <Result>(db: Db, work: (tx: Db) => Promise<Result>) =>
  attempt(db, sql`select pg_advisory_xact_lock_shared(hashtextextended('writing', 0))`, work);

/** For the rare change that reaches many people's rows. No other transaction runs meanwhile, so it needs no order. */
export const transactAlone = <Result>(db: Db, work: (tx: Db) => Promise<Result>) =>
  attempt(db, sql`select pg_advisory_xact_lock(hashtextextended('writing', 0))`, work);

/** Like `inArray`, with one parameter however long the list is. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export const idsOf = <Id>(rows: { id: Id }[]) => rows.map(({ id }) => id);

/** The rows of a statement that is written in SQL. Both drivers answer in this shape. */
export async function rowsOf<Row>(db: Db, statement: SQL): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}

/** The row that a statement is certain to return. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Expected a row');
  return row;
}
