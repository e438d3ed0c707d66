import { LIMITS, TIME_ZONES, type Section } from '@nightlife/contract';
import { sectionOf, windowsOn } from '@nightlife/contract/sections';
import { zipObject } from 'es-toolkit';
import { sortedIndexBy } from 'es-toolkit/compat';
import { HOUR_MS, utcOffsetMs } from '@/foundation/time';
import type { BoardEntry } from './board-entry';
import { byStartThenId } from './ranking';

// Past this many changed nights, one pass over the timeline is faster than moving its tail for each.
const MOST_SPLICED = 100;

/** One moment, with the day that it is in each zone. */
export class Moment {
  private windows;

  constructor(readonly now: number) {
    this.windows = zipObject(
      TIME_ZONES,
      TIME_ZONES.map((zone) => windowsOn(now + utcOffsetMs(now, zone))),
    );
  }

  sectionOf = (entry: BoardEntry) => sectionOf(entry, this.now, this.windows[entry.facts.venue.timeZone]);

  /** Instants between which all the starts of a section lie. No zone is more than an hour from UTC. */
  spanOf(section: Section): [number, number] {
    const { now } = this;
    if (section === 'now') return [now - LIMITS.nightHours * HOUR_MS, now + 1];
    if (section === 'upcoming') return [Math.max(now, this.windows['Atlantic/Azores'].tonight[1] - HOUR_MS), Infinity];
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
  private stretches = new Map<Section, BoardEntry[]>();

  /** Takes each night's occurrences in their order. */
  constructor(nights: BoardEntry[][] = []) {
    for (const entries of nights) if (entries[0]) this.byNight.set(entries[0].nightId, entries);
    this.sorted = nights.flat().sort(byStartThenId);
  }

  entriesOf = (nightId: string): readonly BoardEntry[] => this.byNight.get(nightId) ?? [];

  /** Gives each of these nights its new occurrences, which may be none. */
  replace(changed: Map<string, BoardEntry[]>) {
    const removed = [...changed.keys()].flatMap(this.entriesOf);
    const added = [...changed.values()].flat();
    for (const [section, kept] of this.stretches) {
      const within = ({ start }: BoardEntry) => kept[0] && start >= kept[0].start && start <= kept.at(-1)!.start;
      if (removed.some(within) || added.some(within)) this.stretches.delete(section);
    }
    if (changed.size > MOST_SPLICED) {
      this.sorted = [...this.sorted.filter(({ nightId }) => !changed.has(nightId)), ...added].sort(byStartThenId);
    } else {
      for (const entry of removed) this.sorted.splice(this.placeOf(entry), 1);
      for (const entry of added) this.sorted.splice(this.placeOf(entry), 0, entry);
    }
    for (const [nightId, entries] of changed)
      if (entries.length > 0) this.byNight.set(nightId, entries);
      else this.byNight.delete(nightId);
  }

  /** A stretch that holds a whole section, and the test that tells which of it is in the section. */
  section(section: Section, moment: Moment) {
    const [from, until] = moment.spanOf(section);
    const [first, next] = [this.firstFrom(from), this.firstFrom(until)];
    const kept = this.stretches.get(section);
    if (kept?.length !== next - first || kept[0] !== this.sorted[first])
      this.stretches.set(section, this.sorted.slice(first, next));
    const fits = (entry: BoardEntry) => moment.sectionOf(entry) === section;
    const isEarliest = (entry: BoardEntry) => this.entriesOf(entry.nightId).find(fits) === entry;
    return {
      entries: this.stretches.get(section)!,
      holds: section === 'upcoming' ? isEarliest : fits,
    };
  }

  /** Each night's earliest unended occurrence that passes a test. */
  earliest(now: number, passes: (entry: BoardEntry) => boolean): BoardEntry[] {
    const fits = (entry: BoardEntry) => entry.end > now && passes(entry);
    return this.sorted.filter((entry) => fits(entry) && this.entriesOf(entry.nightId).find(fits) === entry);
  }

  // Every start has thirteen digits, so the texts sort as the numbers do.
  private placeOf(entry: BoardEntry): number {
    return sortedIndexBy(this.sorted, entry, ({ start, nightId }) => `${start}${nightId}`);
  }

  private firstFrom(start: number): number {
    return sortedIndexBy<{ start: number }>(this.sorted, { start }, (entry) => entry.start);
  }
}
