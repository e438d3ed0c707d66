import { z } from 'zod';
import { person } from './common';

export const friendRequest = z.object({ requestId: z.string(), user: person });
export type FriendRequest = z.infer<typeof friendRequest>;

export const friendCircle = z.object({
  friends: z.array(person),
  incoming: z.array(friendRequest),
  outgoing: z.array(friendRequest),
});
export type FriendCircle = z.infer<typeof friendCircle>;

export const requestOutcome = z.object({ requestId: z.string(), status: z.enum(['pending', 'accepted', 'declined']) });
export type RequestOutcome = z.infer<typeof requestOutcome>;
