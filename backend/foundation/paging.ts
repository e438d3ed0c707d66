import type { Page } from '@nightlife/contract';
import { z } from 'zod';
import { invalid } from './problem';

export const encodeCursor = (key: readonly unknown[]) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** A cursor is the sort key of the last item sent, so paging holds while the list changes. */
export function decodeCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'invalid' });
  }
}

export const cursorInstant = z.iso.datetime().startsWith('2');

/** Makes a page from up to `limit + 1` rows; the extra one shows that more follow. */
export function pageOf<Row>(rows: Row[], limit: number, keyOf: (row: Row) => readonly unknown[]): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last === undefined ? null : encodeCursor(keyOf(last)) };
}

export const whole = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
