import type { GoingState, OccurrenceRef } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { occurrenceKey } from '@/utils/occurrence-key';

// Each occurrence's counts are kept here and nowhere else, so every screen that shows them shows the same.

type Counted = GoingState & { id: string; occurrenceDate: string | null };

/** Distances go too: they are worked out from the present position. */
export type Uncounted<Value> = Value extends Counted
  ? Omit<Value, keyof GoingState | 'distanceKm'>
  : { [Name in keyof Value]: Uncounted<Value[Name]> };

/** Takes the counts out of every occurrence in an answer. */
export function splitCounts(answer: unknown) {
  const counts: Record<string, GoingState> = {};
  function walk(value: unknown): unknown {
    if (Array.isArray(value)) return value.map(walk);
    if (typeof value !== 'object' || value === null) return value;
    if (!('going' in value && 'id' in value))
      return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, walk(part)]));
    const { going, goingCount, universityCount, distanceKm: _, ...rest } = value as Counted & { distanceKm?: unknown };
    counts[occurrenceKey(rest)] = { going, goingCount, universityCount };
    return rest;
  }
  return { rest: walk(answer), counts };
}

export const NOBODY: GoingState = { going: false, goingCount: 0, universityCount: null };

interface Entry extends GoingState {
  /** On the monotonic clock: when the socket or a tap last gave the numbers, and when a tap last gave the mark. */
  countedAt?: number;
  markedAt?: number;
}

// A list's numbers may be this much older than its request.
const LIST_LAG_MS = 1000;

const keyOf = ({ nightId, occurrenceDate }: OccurrenceRef) => occurrenceKey({ id: nightId, occurrenceDate });

export const counts = createSlice({
  name: 'counts',
  initialState: {} as Record<string, Entry>,
  reducers: {
    /** An answer that was slow on its way does not undo what was heard meanwhile. */
    countsLoaded(
      state,
      { payload: { counts, askedAt } }: PayloadAction<{ counts: Record<string, GoingState>; askedAt: number }>,
    ) {
      for (const [key, { going, goingCount, universityCount }] of Object.entries(counts)) {
        const entry = (state[key] ??= { ...NOBODY });
        if ((entry.markedAt ?? -Infinity) < askedAt) entry.going = going;
        if ((entry.countedAt ?? -Infinity) < askedAt - LIST_LAG_MS)
          Object.assign(entry, { goingCount, universityCount });
      }
    },
    countsHeard(
      state,
      { payload: { updates, at } }: PayloadAction<{ updates: (OccurrenceRef & Partial<GoingState>)[]; at: number }>,
    ) {
      for (const { nightId, occurrenceDate, ...heard } of updates) {
        const entry = (state[keyOf({ nightId, occurrenceDate })] ??= { ...NOBODY });
        Object.assign(entry, heard, { countedAt: at }, 'going' in heard && { markedAt: at });
      }
    },
  },
});

export const { countsLoaded, countsHeard } = counts.actions;
