import { getTableColumns, sql, type Column, type GetColumnData, type SQL, type Table } from 'drizzle-orm';
import { pick } from 'es-toolkit';

// JSON that PostgreSQL builds, typed from the columns that go into it. Not for timestamps, which arrive as text.

type ValueOf<Field> = Field extends Column ? GetColumnData<Field> : Field extends SQL<infer Value> ? Value : never;

export const columnsOf = <Source extends Table, Name extends keyof Source['_']['columns']>(
  table: Source,
  names: Name[],
) => pick<Source['_']['columns'], Name>(getTableColumns(table), names) as Pick<Source['_']['columns'], Name>;

export function jsonObject<Fields extends Record<string, Column | SQL>>(fields: Fields) {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${sql.raw(`'${name}'`)}, ${field}`);
  return sql<{ [Name in keyof Fields]: ValueOf<Fields[Name]> }>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** `rows` is all that follows `from`. */
export const jsonList = <Item extends Column | SQL>(item: Item, rows: SQL) =>
  sql<ValueOf<Item>[]>`to_json(array(${sql`select ${item} from ${rows}`}))`;
