import { pin, type CardFacts, type Pin } from '@nightlife/contract';
import { directionOf } from '@nightlife/contract/distance';
import type { Tally } from '@/features/going/tally';
import { describeCard } from '@/features/nights/describe';
import { occurrencesAfter, type Occurrence, type Series } from '@/features/nights/series';
import type { Audience } from '@/features/nights/visibility';
import { encodeJson, type EncodedJson } from '@/foundation/encoded-json';
import { DAY_MS } from '@/foundation/time';
import type { Rankable } from './ranking';

export interface ListedNight extends Audience {
  id: string;
  series: Series;
}

/** An unended occurrence, ready to be ranked and sent. */
export interface BoardEntry extends Rankable, Pick<Occurrence, 'sequence' | 'end' | 'facts'> {
  night: ListedNight;
  factsJson: EncodedJson<CardFacts>;
  pinJson: EncodedJson<Pin>;
  tally: Tally | undefined;
  /** On the monotonic clock: when the tally's query began, and when this server last heard that it changed. */
  tallyReadAt: number;
  tallyChangedAt: number;
}

// The end of the weekend is never further off.
const SECTIONS_REACH_MS = 9 * DAY_MS;

/** The next occurrence of a night, those that may reach a section before that one ends, and one more. */
export function entriesFor(night: ListedNight, now: number): BoardEntry[] {
  const entries: BoardEntry[] = [];
  for (const occurrence of occurrencesAfter(night.series, now)) {
    entries.push(entryFor(night, occurrence));
    if (occurrence.start > entries[0]!.end + SECTIONS_REACH_MS) break;
  }
  return entries;
}

export function entryFor(night: ListedNight, occurrence: Occurrence): BoardEntry {
  const card = describeCard(night, occurrence);
  const { sequence, start, end, facts } = occurrence;
  return {
    nightId: night.id,
    night,
    sequence,
    start,
    end,
    facts,
    direction: directionOf(card),
    factsJson: encodeJson(card),
    pinJson: encodeJson(pin.parse(card)),
    tally: undefined,
    tallyReadAt: -Infinity,
    tallyChangedAt: -Infinity,
  };
}
