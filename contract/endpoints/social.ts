import { z } from 'zod';
import { artist } from '../schemas/catalog';
import { id, idParams, listOf, pageFields, person, queryFlag, searchText } from '../schemas/common';
import { friendCircle, requestOutcome } from '../schemas/friends';
import { cardList, placeQuery } from '../schemas/nights';
import { LIMITS } from '../vocabulary';
import type { Endpoint } from './endpoint';

const blocking = { access: 'member', whileSuspended: true, params: z.object({ userId: id }) } as const;
const following = { access: 'member', whileSuspended: true, params: idParams } as const;

export const socialEndpoints = {
  searchPeople: {
    route: 'GET /users',
    summary: 'Find people by name',
    access: 'member',
    rate: 'search',
    query: z.object({ q: searchText.min(LIMITS.peopleQuery) }),
    response: listOf(person),
  },
  readPerson: {
    route: 'GET /users/:id',
    summary: 'The person behind an invitation link, if a search would find them',
    access: 'member',
    rate: 'search',
    params: idParams,
    response: person,
  },
  readFriends: {
    route: 'GET /friends',
    summary: 'Your friends and open requests',
    access: 'member',
    response: friendCircle,
  },
  requestFriend: {
    route: 'POST /friends/requests',
    summary: 'Ask to be friends',
    access: 'member',
    rate: 'outreach',
    body: z.object({ userId: id }),
    response: requestOutcome,
  },
  answerFriend: {
    route: 'PATCH /friends/requests/:id',
    summary: 'Accept or decline a request',
    access: 'member',
    params: idParams,
    whileSuspended: true,
    body: z.object({ status: z.enum(['accepted', 'declined']) }),
    response: requestOutcome,
  },
  removeFriend: {
    route: 'DELETE /friends/:userId',
    summary: 'End a friendship or withdraw a request',
    access: 'member',
    whileSuspended: true,
    params: z.object({ userId: id }),
  },
  listBlocks: {
    route: 'GET /blocks',
    summary: 'The people that you blocked',
    access: 'member',
    response: listOf(person),
  },
  block: { route: 'POST /blocks/:userId', summary: 'Block a person', ...blocking },
  unblock: { route: 'DELETE /blocks/:userId', summary: 'Unblock a person', ...blocking },

  listArtists: {
    route: 'GET /artists',
    summary: 'Find artists',
    access: 'member',
    query: z.object({ q: searchText.optional(), following: queryFlag.optional(), ...pageFields }),
    response: listOf(artist),
  },
  readArtist: {
    route: 'GET /artists/:id',
    summary: 'One artist',
    access: 'member',
    params: idParams,
    response: artist,
  },
  listArtistNights: {
    route: 'GET /artists/:id/nights',
    summary: "An artist's upcoming nights, nearest first",
    access: 'member',
    params: idParams,
    query: placeQuery,
    response: cardList,
  },
  followArtist: { route: 'POST /artists/:id/follow', summary: 'Follow an artist', ...following },
  unfollowArtist: {
    route: 'DELETE /artists/:id/follow',
    summary: 'Stop following an artist',
    ...following,
  },
} as const satisfies Record<string, Endpoint>;
