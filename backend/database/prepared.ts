import { sql } from 'drizzle-orm';

/**
 * A value of a prepared statement, kept from the planner in a subquery. When PostgreSQL can see the values, it plans
 * the statement afresh for each call, which for these short queries takes as long as running them.
 */
export const parameter = (name: string, type: string) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
