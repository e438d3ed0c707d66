import { z } from 'zod';
import type { ProblemBody } from '../problems';
import { LIMITS } from '../vocabulary';
import { id } from './common';
import type { FriendRequest } from './friends';

export const watchRequest = z.object({ nightIds: z.array(id).max(LIMITS.watchedNights) });

export interface OccurrenceRef {
  nightId: string;
  occurrenceDate: string;
}

export interface GoingUpdate extends OccurrenceRef {
  count: number;
  universityCount: number | null;
}

/** The present counts close the gap between loading a list and watching it. */
export type WatchReply = { counts: GoingUpdate[] } | ProblemBody;

export interface ClientEvents {
  'going:watch': (request: z.infer<typeof watchRequest>, acknowledge: (reply: WatchReply) => void) => void;
}

export interface ServerEvents {
  'going:update': (update: GoingUpdate) => void;
  /** The recipient's friends at this occurrence changed. */
  'going:friends': (occurrence: OccurrenceRef) => void;
  'friend:request': (request: FriendRequest) => void;
  /** A friendship of the recipient began or ended. */
  'friend:change': () => void;
}
