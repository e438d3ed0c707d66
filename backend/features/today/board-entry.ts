import { cardFacts, pin, type CardFacts, type Pin } from '@nightlife/contract';
import { directionOf } from '@nightlife/contract/distance';
import type { Tally } from '@/features/going/tally';
import { describeNight } from '@/features/nights/describe';
import { occurrencesAfter, type Occurrence, type Schedule } from '@/features/nights/recurrence';
import { encodeJson, type EncodedJson } from '@/foundation/encoded-json';
import { DAY_MS } from '@/foundation/time';
import type { Rankable } from './ranking';
import type { ListedNight } from './revisions';

/** An unended occurrence, ready to be ranked and sent. */
export interface BoardEntry extends Rankable, Pick<Occurrence, 'sequence' | 'end' | 'timeZone'> {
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

/** The next occurrence of a night, and those that may reach a section before that one ends. */
export function entriesFor(night: ListedNight, schedule: Schedule, now: number): BoardEntry[] {
  const entries: BoardEntry[] = [];
  for (const occurrence of occurrencesAfter(schedule, now)) {
    if (entries[0] && occurrence.start > entries[0].end + SECTIONS_REACH_MS) break;
    entries.push(entryFor(night, occurrence));
  }
  return entries;
}

function entryFor(night: ListedNight, occurrence: Occurrence): BoardEntry {
  const facts = cardFacts.parse(describeNight(night, occurrence));
  const { sequence, start, end, timeZone } = occurrence;
  return {
    nightId: night.id,
    night,
    sequence,
    start,
    end,
    timeZone,
    direction: directionOf(facts),
    factsJson: encodeJson(facts),
    pinJson: encodeJson(pin.parse(facts)),
    tally: undefined,
    tallyReadAt: -Infinity,
    tallyChangedAt: -Infinity,
  };
}
