import { LIMITS, TIME_ZONES, type Section } from '@nightlife/contract';
import { sectionOf, windowsOn } from '@nightlife/contract/sections';
import { memoize, zipObject } from 'es-toolkit';
import { sortedIndexBy } from 'es-toolkit/compat';
import { LRUCache } from 'lru-cache';
import { HOUR_MS, utcOffsetMs } from '@/foundation/time';
import type { BoardEntry } from './board-entry';
import { byStartThenId } from './ranking';

// The day is the same for a whole hour in every zone.
const windowsAt = memoize(
  (hour: number) => {
    const byZone = TIME_ZONES.map((zone) => windowsOn(hour * HOUR_MS + utcOffsetMs(hour * HOUR_MS, zone)));
    return zipObject(TIME_ZONES, byZone);
  },
  { cache: new LRUCache({ max: 2 }) },
);

/** One moment, with the day that it is in each zone. */
export class Moment {
  private windows;

  constructor(readonly now: number) {
    this.windows = windowsAt(Math.floor(now / HOUR_MS));
  }

  sectionOf = (entry: BoardEntry) => sectionOf(entry, this.now, this.windows[entry.facts.venue.timeZone]);

  /** Instants between which all the starts of a section lie. No zone is more than an hour from UTC. */
  spanOf(section: Section): [number, number] {
    const { now } = this;
    if (section === 'now') return [now - LIMITS.nightHours * HOUR_MS, now + 1];
    if (section === 'upcoming') return [now, Infinity];
    // The Azores are the last to begin a day.
    const [from] = this.windows['Atlantic/Azores'][section];
    const [, until] = this.windows['Europe/Lisbon'][section];
    return [Math.max(now, from - HOUR_MS), until + HOUR_MS];
  }
}

/** Occurrences by start, then id. A section is a stretch of it, so nothing is sorted again as time passes. */
export class Timeline {
  private byNight = new Map<string, BoardEntry[]>();
  private sorted: BoardEntry[];
  private stretches = new Map<Section, { first: number; entries: BoardEntry[] }>();

  /** Takes each night's occurrences in their order. */
  constructor(nights: BoardEntry[][] = []) {
    for (const entries of nights) if (entries[0]) this.byNight.set(entries[0].nightId, entries);
    this.sorted = nights.flat().sort(byStartThenId);
  }

  entriesOf = (nightId: string): readonly BoardEntry[] => this.byNight.get(nightId) ?? [];

  replace(nightId: string, entries: BoardEntry[]) {
    this.stretches.clear();
    for (const entry of this.entriesOf(nightId))
      this.sorted.splice(this.sorted.indexOf(entry, this.firstFrom(entry.start)), 1);
    for (const entry of entries) {
      let place = this.firstFrom(entry.start);
      while (place < this.sorted.length && byStartThenId(this.sorted[place]!, entry) < 0) place++;
      this.sorted.splice(place, 0, entry);
    }
    if (entries.length > 0) this.byNight.set(nightId, entries);
    else this.byNight.delete(nightId);
  }

  /** A stretch that holds a whole section, and the test that tells which of it is in the section. */
  section(section: Section, moment: Moment) {
    const [from, until] = moment.spanOf(section);
    const [first, next] = [this.firstFrom(from), this.firstFrom(until)];
    const kept = this.stretches.get(section);
    if (kept?.first !== first || kept.entries.length !== next - first)
      this.stretches.set(section, { first, entries: this.sorted.slice(first, next) });
    const fits = (entry: BoardEntry) => moment.sectionOf(entry) === section;
    const isEarliest = (entry: BoardEntry) => this.entriesOf(entry.nightId).find(fits) === entry;
    return {
      entries: this.stretches.get(section)!.entries,
      holds: section === 'upcoming' ? isEarliest : fits,
    };
  }

  /** Each night's earliest unended occurrence that passes a test. */
  earliest(now: number, passes: (entry: BoardEntry) => boolean): BoardEntry[] {
    const fits = (entry: BoardEntry) => entry.end > now && passes(entry);
    return this.sorted.filter((entry) => fits(entry) && this.entriesOf(entry.nightId).find(fits) === entry);
  }

  private firstFrom(start: number): number {
    return sortedIndexBy<{ start: number }>(this.sorted, { start }, (entry) => entry.start);
  }
}
