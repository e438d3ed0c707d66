import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { GoingUpdate } from '@nightlife/contract';
import { isAnyOf, type Db } from '@/database/database';
import { nights } from '@/database/schema';
import { createViewerLookup, type ViewerLookup } from '@/features/auth/viewer';
import { audienceFields } from '@/features/nights/find-night';
import { canSee } from '@/features/nights/visibility';
import type { Viewer } from '@/features/routing';
import type { MemberSocket, Sockets } from '@/foundation/event-bus';
import { noSession } from '@/foundation/problem';
import { countsFor, prepareUnendedTallies, type Tally } from './tally';

interface WatchedNight {
  sockets: Set<MemberSocket>;
  /** The last tally that its watchers were sent, by occurrence. */
  sent: Map<number, string>;
}

// About 10 ms of writing, so that a crowd of watchers does not hold up requests.
const SENDS_AT_A_STRETCH = 300;

const versionOf = ({ revision, date }: Tally) => `${revision} ${date}`;

function updateFor(viewer: Pick<Viewer, 'universityId'>, tally: Tally): GoingUpdate {
  const { goingCount, universityCount } = countsFor(viewer, tally);
  return { nightId: tally.nightId!, occurrenceDate: tally.date, count: goingCount, universityCount };
}

/** This server's sockets and the nights that they watch. Who may hear of a change is read afresh for each change. */
export class Watchers {
  private byNight = new Map<string, WatchedNight>();
  private bySocket = new Map<MemberSocket, string[]>();
  private latestRequest = new WeakMap<MemberSocket, string[]>();
  private suspected = new Set<string>();
  private lookUpViewer: ViewerLookup;
  private readTallies;

  constructor(
    private io: Sockets,
    private db: Db,
  ) {
    this.lookUpViewer = createViewerLookup(db);
    this.readTallies = prepareUnendedTallies(db);
  }

  /** Replaces what a socket watches, and returns the present counts. */
  async watch(socket: MemberSocket, asked: string[]): Promise<GoingUpdate[]> {
    this.latestRequest.set(socket, asked);
    const [viewer, audiences] = await Promise.all([this.viewerOf(socket), this.audiences(asked)]);
    if (!viewer) throw noSession();
    if (!socket.connected || this.latestRequest.get(socket) !== asked) return [];

    const nightIds = audiences.filter((night) => canSee(viewer, night)).map(({ id }) => id);
    const unwatched = new Set(nightIds.filter((nightId) => !this.byNight.has(nightId)));
    this.replace(socket, nightIds);

    const tallies = await this.readTallies(nightIds);
    for (const tally of tallies) {
      const night = this.byNight.get(tally.nightId!);
      // If others watch it, they may not have been sent this tally yet.
      if (night?.sockets.size === 1 && unwatched.has(tally.nightId!)) night.sent.set(tally.id, versionOf(tally));
    }
    return tallies.map((tally) => updateFor(viewer, tally));
  }

  forget(socket: MemberSocket) {
    this.replace(socket, []);
    this.bySocket.delete(socket);
  }

  suspect(nightId: string) {
    if (this.byNight.has(nightId)) this.suspected.add(nightId);
  }

  suspectAll() {
    this.suspected = new Set(this.byNight.keys());
  }

  /** Sends the counts of the suspected nights that did change. Returns whether any did. */
  async sendChanges(): Promise<boolean> {
    if (this.suspected.size === 0) return false;
    const suspected = [...this.suspected];
    this.suspected.clear();
    const isNews = (tally: Tally) => this.byNight.get(tally.nightId!)?.sent.get(tally.id) !== versionOf(tally);
    const changed = (await this.readTallies(suspected)).filter(isNews);
    if (changed.length === 0) return false;

    const socketsOf = (tally: Tally) => [...(this.byNight.get(tally.nightId!)?.sockets ?? [])];
    const recipients = changed.map(socketsOf);
    const sockets = [...new Set(recipients.flat())];
    const [audiences, viewers] = await Promise.all([
      this.audiences(changed.map((tally) => tally.nightId!)),
      Promise.all(sockets.map(async (socket) => [socket, await this.viewerOf(socket)] as const)).then(
        (pairs) => new Map(pairs),
      ),
    ]);

    let stretch = 0;
    for (const [at, tally] of changed.entries()) {
      const night = audiences.find(({ id }) => id === tally.nightId);
      const byUniversity = new Map<string | null, string[]>();
      for (const socket of recipients[at]!) {
        const viewer = viewers.get(socket);
        if (!viewer || !night || !canSee(viewer, night)) continue;
        const group = byUniversity.get(viewer.universityId);
        if (group) group.push(socket.id);
        else byUniversity.set(viewer.universityId, [socket.id]);
      }
      for (const [universityId, ids] of byUniversity) {
        this.io.local.to(ids).emit('going:update', updateFor({ universityId }, tally));
        stretch += ids.length;
        if (stretch >= SENDS_AT_A_STRETCH) stretch = await letOthersIn(0);
      }
      this.byNight.get(tally.nightId!)?.sent.set(tally.id, versionOf(tally));
    }
    return true;
  }

  dropEndedSessions() {
    return Promise.all([...this.io.sockets.sockets.values()].map((socket) => this.viewerOf(socket)));
  }

  private async viewerOf(socket: MemberSocket) {
    const viewer = await this.lookUpViewer(socket.data.sessionHash);
    if (!viewer) socket.disconnect(true);
    return viewer;
  }

  private audiences(nightIds: string[]) {
    return this.db
      .select({ id: nights.id, ...audienceFields })
      .from(nights)
      .where(isAnyOf(nights.id, nightIds));
  }

  private replace(socket: MemberSocket, nightIds: string[]) {
    const kept = new Set(nightIds);
    for (const nightId of this.bySocket.get(socket) ?? []) {
      const night = this.byNight.get(nightId);
      if (!kept.has(nightId) && night?.sockets.delete(socket) && night.sockets.size === 0) this.byNight.delete(nightId);
    }
    for (const nightId of nightIds) {
      const night = this.byNight.get(nightId) ?? { sockets: new Set(), sent: new Map() };
      this.byNight.set(nightId, night);
      night.sockets.add(socket);
    }
    this.bySocket.set(socket, nightIds);
  }
}
