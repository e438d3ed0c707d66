import { friendRequest } from '@nightlife/contract';
import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import { findPerson, requireReachablePerson } from '@/features/people/circle';
import { searchPeople } from '@/features/people/people-search';
import type { Services, SomeHandlers } from '@/features/routing';
import { whole } from '@/foundation/paging';
import { suspended } from '@/foundation/problem';
import { block, listBlocked, unblock } from './blocks';
import { answerRequest, endFriendship, readCircle, requestFriendship } from './requests';

export function friendRoutes({ db, events, alerts }: Services & { alerts: AlertDispatcher }) {
  return {
    searchPeople: async ({ viewer, query }) => whole(await searchPeople(db, viewer.id, query.q)),
    readPerson: ({ viewer, params }) => requireReachablePerson(db, viewer.id, params.id),
    readFriends: ({ viewer }) => readCircle(db, viewer.id),

    async requestFriend({ viewer, body }) {
      const { news, ...outcome } = await requestFriendship(db, viewer.id, body.userId);
      if (news === 'friendship') events.tell([viewer.id, body.userId], 'friend:change');
      if (news === 'request') {
        events.tell(
          [body.userId],
          'friend:request',
          friendRequest.parse({ ...outcome, user: await findPerson(db, viewer.id) }),
        );
        alerts.deliverSoon();
      }
      return outcome;
    },

    async answerFriend({ viewer, params, body: { status } }) {
      if (viewer.suspended && status === 'accepted') throw suspended();
      const requesterId = await answerRequest(db, viewer.id, params.id, status);
      if (status === 'accepted') events.tell([viewer.id, requesterId], 'friend:change');
      return { requestId: params.id, status };
    },

    async removeFriend({ viewer, params }) {
      if (await endFriendship(db, viewer.id, params.userId)) events.tell([viewer.id, params.userId], 'friend:change');
    },

    listBlocks: async ({ viewer }) => whole(await listBlocked(db, viewer.id)),
    async block({ viewer, params }) {
      if (await block(db, viewer.id, params.userId)) events.tell([viewer.id, params.userId], 'friend:change');
    },
    unblock: ({ viewer, params }) => unblock(db, viewer.id, params.userId),
  } satisfies SomeHandlers;
}
