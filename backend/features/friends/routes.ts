import { friendRequest } from '@nightlife/contract';
import type { Context } from '@/server/context';
import type { SomeHandlers } from '@/server/handlers';
import { whole } from '@/server/paging';
import { findPerson } from './circle';
import { searchPeople } from './people-search';
import { answerRequest, endFriendship, readCircle, requestFriendship } from './requests';

export function friendRoutes({ db, live, alerts }: Context) {
  return {
    searchPeople: async ({ viewer, query }) => whole(await searchPeople(db, viewer.id, query.q)),
    readFriends: ({ viewer }) => readCircle(db, viewer.id),

    async requestFriend({ viewer, body }) {
      const { news, ...outcome } = await requestFriendship(db, viewer.id, body.userId);
      if (news === 'friendship') live.tell([viewer.id, body.userId], 'friend:change');
      if (news === 'request') {
        live.tell(
          [body.userId],
          'friend:request',
          friendRequest.parse({ ...outcome, user: await findPerson(db, viewer.id) }),
        );
        alerts.deliverSoon();
      }
      return outcome;
    },

    async answerFriend({ viewer, params, body: { status } }) {
      const requesterId = await answerRequest(db, viewer.id, params.id, status);
      if (status === 'accepted') live.tell([viewer.id, requesterId], 'friend:change');
      return { requestId: params.id, status };
    },

    async removeFriend({ viewer, params }) {
      if (await endFriendship(db, viewer.id, params.userId)) live.tell([viewer.id, params.userId], 'friend:change');
    },
  } satisfies SomeHandlers;
}
