import { directionOf, type Direction } from '@nightlife/contract/distance';
import { searchLine } from '@nightlife/contract/search-text';
import { sql } from 'drizzle-orm';
import { only, type Db } from '@/database/database';
import { siteState } from '@/database/schema';
import { toNight } from '@/features/nights/find-night';
import { isHeld, isOpen, lastSpecialSequence, occurrenceAt, occurrencesAfter } from '@/features/nights/series';
import { DAY_MS, HOUR_MS } from '@/foundation/time';
import { changesSince, defineBoardChanges, type BoardChanges } from './board-changes';
import { BoardEntry, type ListedNight } from './board-entry';
import { Timeline } from './timeline';

export type BoardCity = BoardChanges['cities'][number] & { direction: Direction; words: string };

// The end of the weekend is never further off, even by the next time that the board moves on.
const SECTIONS_REACH_MS = 9 * DAY_MS;
const CLOCK_SLACK_MS = 5000;
const MOVE_ON_AFTER_MS = HOUR_MS;

/** The open occurrences that may reach a section, one more for "Coming up", and all that differ from those. */
function entriesFor(night: ListedNight, now: number, ready: readonly BoardEntry[] = []): BoardEntry[] {
  const entries: BoardEntry[] = [];
  const lastSpecial = lastSpecialSequence(night.series);
  for (const occurrence of occurrencesAfter(night.series, now)) {
    if (!isOpen(night.series, occurrence, now)) break;
    const { sequence, start } = occurrence;
    entries.push(ready.find((entry) => entry.occurrence.sequence === sequence) ?? new BoardEntry(night, occurrence));
    if (start > now + SECTIONS_REACH_MS && sequence > lastSpecial) break;
  }
  return entries;
}

/** This server's copy of the published, unended nights. Every list request brings it up to date first. */
export class Board {
  cities = new Map<string, BoardCity>();
  private organizerUniversities = new Map<string, string | null>();
  private revision = -1;
  private nights = new Map<string, ListedNight>();
  private timeline = new Timeline();
  private movedOnAt = -Infinity;
  /** No night that ended before this is held. */
  private forgottenUntil = -Infinity;

  static async load(db: Db): Promise<Board> {
    await defineBoardChanges(db);
    const board = new Board();
    const changes = changesSince(sql`-1`, sql`${new Date().toISOString()}`);
    board.apply(only(await db.select({ changes }).from(siteState)).changes);
    return board;
  }

  /** The revision to ask for changes since. If the clock was set back, nights are missing and it needs everything. */
  get knownRevision(): number {
    return Date.now() < this.forgottenUntil ? -1 : this.revision;
  }

  apply(changes: BoardChanges | null) {
    if (!changes || changes.revision <= this.knownRevision || changes.revision < this.revision) return;
    const now = Date.now();
    if (changes.cities.length > 0) {
      const cities = changes.cities.map((city) => ({
        ...city,
        direction: directionOf(city),
        words: searchLine(city.name),
      }));
      this.cities = new Map(cities.map((city) => [city.id, city]));
    }
    if (changes.everything) this.nights.clear();
    for (const id of changes.changedIds) this.nights.delete(id);
    for (const { organizerUniversityId, ...night } of changes.nights) {
      this.nights.set(night.id, toNight(night));
      this.organizerUniversities.set(night.organizerId, organizerUniversityId);
    }
    for (const { id, universityId } of changes.organizers) this.organizerUniversities.set(id, universityId);

    if (changes.everything) {
      this.timeline = new Timeline();
      this.forgottenUntil = -Infinity;
      this.moveOn(now);
    }
    const entriesOf = (id: string) => (this.nights.has(id) ? entriesFor(this.nights.get(id)!, now) : []);
    this.timeline.replace(new Map(changes.changedIds.map((id) => [id, entriesOf(id)])));
    this.forgetUntil(now);
    this.revision = changes.revision;
  }

  timelineAt(now: number): Timeline {
    if (now > this.movedOnAt + MOVE_ON_AFTER_MS) this.moveOn(now);
    return this.timeline;
  }

  /** One occurrence, which may be further off than those on the timeline. */
  entryAt(nightId: string, sequence: number): BoardEntry | undefined {
    const night = this.nights.get(nightId);
    if (!night || !isHeld(night.series, sequence)) return undefined;
    const ready = this.timeline.entriesOf(nightId).find((entry) => entry.occurrence.sequence === sequence);
    return ready ?? new BoardEntry(night, occurrenceAt(night.series, sequence));
  }

  /** "My university": limited to a set that includes it, or open and organized by someone there. */
  isLinked({ universityIds, organizerId }: ListedNight, universityId: string | null): boolean {
    if (universityId === null) return false;
    return universityIds.length > 0
      ? universityIds.includes(universityId)
      : this.organizerUniversities.get(organizerId) === universityId;
  }

  expireCounts(nightIds: string[]) {
    for (const nightId of nightIds)
      for (const entry of this.timeline.entriesOf(nightId)) entry.tallyChangedAt = performance.now();
  }

  /** Drops what has ended, and adds the weekly nights' next dates. */
  private moveOn(now: number) {
    const entries = [...this.nights.values()].map((night) => entriesFor(night, now, this.timeline.entriesOf(night.id)));
    this.timeline = new Timeline(entries);
    for (const id of this.nights.keys()) if (this.timeline.entriesOf(id).length === 0) this.nights.delete(id);
    this.movedOnAt = now;
    this.forgetUntil(now);
  }

  // A clock is often set back by a moment, which is not worth loading everything again.
  private forgetUntil(now: number) {
    this.forgottenUntil = Math.max(this.forgottenUntil, now - CLOCK_SLACK_MS);
  }
}
