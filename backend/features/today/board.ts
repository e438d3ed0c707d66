import { TIME_ZONES, type Section } from '@nightlife/contract';
import { directionOf, type Direction } from '@nightlife/contract/distance';
import { sql } from 'drizzle-orm';
import { only, type Db } from '@/database/database';
import { siteState } from '@/database/schema';
import { toNight } from '@/features/nights/find-night';
import { isHeld, occurrenceAt, openOccurrences, type Facts } from '@/features/nights/series';
import { changesSince, defineBoardChanges, type BoardChanges } from './board-changes';
import { entriesFor, entryFor, type BoardEntry, type ListedNight } from './board-entry';
import { byStartThenId } from './ranking';
import { sectionOf, windowsAt } from './sections';

interface Posting {
  night: ListedNight;
  entries: BoardEntry[];
}

/** The lists at one moment, each by start and id. `next` holds every night's earliest unended occurrence. */
export interface Arrangement extends Record<Section | 'next', BoardEntry[]> {
  validUntil: number;
}

/** This server's copy of the published, unended nights. Every list request brings it up to date first. */
export class Board {
  revision = -1;
  cities = new Map<string, BoardChanges['cities'][number] & { direction: Direction }>();
  organizerUniversities = new Map<string, string | null>();
  private postings = new Map<string, Posting>();
  private arrangement?: Arrangement;
  private arrangedAt = -Infinity;

  static async load(db: Db): Promise<Board> {
    await defineBoardChanges(db);
    const board = new Board();
    const changes = changesSince(sql`-1`, sql`${new Date().toISOString()}`);
    board.apply(only(await db.select({ changes }).from(siteState)).changes);
    board.arrange(Date.now());
    return board;
  }

  apply(changes: BoardChanges | null) {
    if (!changes || changes.revision <= this.revision) return;
    if (changes.everything) this.postings.clear();
    if (changes.cities.length > 0)
      this.cities = new Map(changes.cities.map((city) => [city.id, { ...city, direction: directionOf(city) }]));
    for (const id of changes.changedIds) this.postings.delete(id);
    for (const { organizerUniversityId, ...night } of changes.nights) {
      this.postings.set(night.id, { night: toNight(night), entries: [] });
      this.organizerUniversities.set(night.organizerId, organizerUniversityId);
    }
    for (const { id, universityId } of changes.organizers) this.organizerUniversities.set(id, universityId);
    this.revision = changes.revision;
    if (changes.everything || changes.changedIds.length > 0) this.arrangement = undefined;
  }

  /** Sorts the nights into sections, again only when a night changes, starts or ends, or a day does. */
  arrange(now: number): Arrangement {
    const clockWentBack = now < this.arrangedAt;
    if (this.arrangement && !clockWentBack && now < this.arrangement.validUntil) return this.arrangement;

    const windows = new Map(TIME_ZONES.map((zone) => [zone, windowsAt(now, zone)]));
    const lists: Record<Section | 'next', BoardEntry[]> = { now: [], later: [], tonight: [], weekend: [], next: [] };
    let validUntil = Math.min(...[...windows.values()].map((day) => day.midnight));

    for (const posting of this.postings.values()) {
      if (clockWentBack || (posting.entries[0]?.end ?? now) <= now) posting.entries = entriesFor(posting.night, now);
      if (posting.entries[0]) lists.next.push(posting.entries[0]);
      else this.postings.delete(posting.night.id);

      for (const entry of posting.entries) {
        const section = sectionOf(entry, now, windows.get(entry.facts.venue.timeZone)!);
        if (section) lists[section].push(entry);
        if (entry.end > now) validUntil = Math.min(validUntil, entry.start > now ? entry.start : entry.end);
      }
    }
    for (const list of Object.values(lists)) list.sort(byStartThenId);
    this.arrangedAt = now;
    return (this.arrangement = { ...lists, validUntil });
  }

  /** One occurrence, which may be further off than those that are kept ready. */
  entryAt(nightId: string, sequence: number): BoardEntry | undefined {
    const posting = this.postings.get(nightId);
    if (!posting || !isHeld(posting.night.series, sequence)) return undefined;
    const ready = posting.entries.find((entry) => entry.sequence === sequence);
    return ready ?? entryFor(posting.night, occurrenceAt(posting.night.series, sequence));
  }

  /** For each night, its earliest unended occurrence that passes a test of the facts, by start and id. */
  earliestWith(passes: (facts: Partial<Facts>) => boolean): BoardEntry[] {
    const now = Date.now();
    return this.arrange(now)
      .next.flatMap((entry) => {
        if (passes(entry.facts)) return [entry];
        const { series, id } = entry.night;
        if (![...series.runs, ...series.exceptions].some(({ facts }) => passes(facts))) return [];
        const later = openOccurrences(series, now).find(({ facts }) => passes(facts));
        return later ? [this.entryAt(id, later.sequence)!] : [];
      })
      .sort(byStartThenId);
  }

  expireCounts(nightIds: string[]) {
    for (const nightId of nightIds)
      for (const entry of this.postings.get(nightId)?.entries ?? []) entry.tallyChangedAt = performance.now();
  }
}
