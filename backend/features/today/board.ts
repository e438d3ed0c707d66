import { TIME_ZONES, type Section } from '@nightlife/contract';
import { directionOf, type Direction } from '@nightlife/contract/distance';
import { sql } from 'drizzle-orm';
import { only, type Db } from '@/database/database';
import { siteState } from '@/database/schema';
import type { Schedule } from '@/features/nights/recurrence';
import { entriesFor, type BoardEntry } from './board-entry';
import { byStartThenId } from './ranking';
import { changesSince, defineBoardChanges, type BoardChanges, type ListedNight } from './revisions';
import { sectionOf, windowsAt } from './sections';

interface Posting {
  night: ListedNight;
  schedule: Schedule;
  entries: BoardEntry[];
}

/** The lists at one moment, each by start and id. `next` holds every night's earliest unended occurrence. */
export interface Arrangement extends Record<Section | 'next', BoardEntry[]> {
  validUntil: number;
}

/** This server's copy of the published, unended nights. Every list request brings it up to date first. */
export class Board {
  revision = -1;
  cities = new Map<string, { id: string; direction: Direction }>();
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
    const before = this.postings;
    if (changes.cities) {
      this.cities = new Map(changes.cities.map((city) => [city.id, { id: city.id, direction: directionOf(city) }]));
      this.postings = new Map();
    }
    for (const night of changes.nights) {
      const known = before.get(night.id);
      if (night.status !== 'published' || !night.schedule) this.postings.delete(night.id);
      else if (known?.night.revision === night.revision) this.postings.set(night.id, known);
      else this.postings.set(night.id, { night, schedule: night.schedule, entries: [] });
    }
    this.revision = changes.revision;
    this.arrangement = undefined;
  }

  /** Sorts the nights into sections, again only when a night changes, starts or ends, or a day does. */
  arrange(now: number): Arrangement {
    const clockWentBack = now < this.arrangedAt;
    if (this.arrangement && !clockWentBack && now < this.arrangement.validUntil) return this.arrangement;

    const windows = new Map(TIME_ZONES.map((zone) => [zone, windowsAt(now, zone)]));
    const lists: Record<Section | 'next', BoardEntry[]> = { now: [], later: [], tonight: [], weekend: [], next: [] };
    let validUntil = Math.min(...[...windows.values()].map((day) => day.midnight));

    for (const posting of this.postings.values()) {
      if (clockWentBack || (posting.entries[0]?.end ?? now) <= now)
        posting.entries = entriesFor(posting.night, posting.schedule, now);
      if (posting.entries[0]) lists.next.push(posting.entries[0]);
      else this.postings.delete(posting.night.id);

      for (const entry of posting.entries) {
        const section = sectionOf(entry, now, windows.get(entry.timeZone)!);
        if (section) lists[section].push(entry);
        if (entry.end > now) validUntil = Math.min(validUntil, entry.start > now ? entry.start : entry.end);
      }
    }
    for (const list of Object.values(lists)) list.sort(byStartThenId);
    this.arrangedAt = now;
    return (this.arrangement = { ...lists, validUntil });
  }

  expireCounts(nightIds: string[]) {
    for (const nightId of nightIds)
      for (const entry of this.postings.get(nightId)?.entries ?? []) entry.tallyChangedAt = performance.now();
  }
}
