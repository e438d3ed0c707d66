import { LIMITS, TIME_ZONES, type Section, type TimeZone } from '@nightlife/contract';
import { sectionOf, windowsOn, type DayWindows } from '@nightlife/contract/sections';
import { sortedIndexBy } from 'es-toolkit/compat';
import { HOUR_MS, utcOffsetMs } from '@/foundation/time';
import type { BoardEntry } from './board-entry';
import { byStartThenId } from './ranking';

/** One moment, with the day that it is in each zone. */
export class Moment {
  private windows;

  constructor(readonly now: number) {
    const zones = TIME_ZONES.map((zone) => [zone, windowsOn(now + utcOffsetMs(now, zone))]);
    this.windows = Object.fromEntries(zones) as Record<TimeZone, DayWindows>;
  }

  sectionOf = (entry: BoardEntry) => sectionOf(entry, this.now, this.windows[entry.facts.venue.timeZone]);

  /** Instants between which all the starts of a section lie. No zone is more than an hour from UTC. */
  spanOf(section: Section): [number, number] {
    const { now } = this;
    if (section === 'now') return [now - LIMITS.nightHours * HOUR_MS, now + 1];
    if (section === 'upcoming') return [now, Infinity];
    const bounds = TIME_ZONES.flatMap((zone) => this.windows[zone][section]);
    return [Math.max(now, Math.min(...bounds) - HOUR_MS), Math.max(...bounds) + HOUR_MS];
  }
}

/** Occurrences by start, then id. A section is a stretch of it, so nothing is sorted again as time passes. */
export class Timeline {
  private byNight = new Map<string, BoardEntry[]>();
  private sorted: BoardEntry[];

  /** Takes each night's occurrences in their order. */
  constructor(nights: BoardEntry[][] = []) {
    for (const entries of nights) if (entries[0]) this.byNight.set(entries[0].nightId, entries);
    this.sorted = nights.flat().sort(byStartThenId);
  }

  entriesOf = (nightId: string): readonly BoardEntry[] => this.byNight.get(nightId) ?? [];

  replace(nightId: string, entries: BoardEntry[]) {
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
    const fits = (entry: BoardEntry) => moment.sectionOf(entry) === section;
    const isEarliest = (entry: BoardEntry) => this.entriesOf(entry.nightId).find(fits) === entry;
    return {
      entries: this.sorted.slice(this.firstFrom(from), this.firstFrom(until)),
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
