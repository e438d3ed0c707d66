import type { CardFacts } from '@nightlife/contract';
import { directionOf } from '@nightlife/contract/distance';
import { searchLine } from '@nightlife/contract/search-text';
import { readWallClock } from '@nightlife/contract/sections';
import type { Tally } from '@/features/going/tally';
import { describeCard } from '@/features/nights/describe';
import type { Occurrence, Series } from '@/features/nights/series';
import type { Audience } from '@/features/nights/visibility';
import { encodeJson, type EncodedJson } from '@/foundation/encoded-json';

export interface ListedNight extends Audience {
  id: string;
  series: Series;
}

/** An occurrence, ready to be ranked and sent. What only some lists need is made when one first asks. */
export class BoardEntry {
  readonly nightId;
  readonly start;
  readonly end;
  readonly wallStart;
  readonly facts;
  readonly direction;
  tally: Tally | undefined = undefined;
  /** On the monotonic clock: when the tally's query began, and when this server last heard that it changed. */
  tallyReadAt = -Infinity;
  tallyChangedAt = -Infinity;
  #factsJson?: EncodedJson<CardFacts>;
  #words?: string;

  constructor(
    readonly night: ListedNight,
    readonly occurrence: Occurrence,
  ) {
    const { start, end, localStart, facts } = occurrence;
    this.nightId = night.id;
    this.start = start;
    this.end = end;
    this.wallStart = readWallClock(localStart);
    this.facts = facts;
    this.direction = directionOf({ lat: facts.venue.lat!, lng: facts.venue.lng! });
  }

  get factsJson() {
    return (this.#factsJson ??= encodeJson(describeCard(this.night, this.occurrence)));
  }

  get words() {
    const { title, venue, lineup } = this.facts;
    return (this.#words ??= [title, venue.name!, ...lineup.map(({ name }) => name)].map(searchLine).join(''));
  }
}
