import { city, university } from '../schemas/catalog';
import { idParams, listOf } from '../schemas/common';
import {
  cardFacts,
  cardList,
  cardsQuery,
  datesQuery,
  detailQuery,
  goingQuery,
  goingState,
  nightDate,
  nightDetail,
  occurrenceQuery,
  pinsQuery,
  searchQuery,
  sectionQuery,
  today,
  todayQuery,
} from '../schemas/nights';
import type { Endpoint } from './endpoint';

const marking = {
  access: 'member',
  whileSuspended: true,
  params: idParams,
  query: occurrenceQuery,
  response: goingState,
} as const;

export const findingEndpoints = {
  listCities: { route: 'GET /cities', summary: 'All cities', access: 'public', response: listOf(city) },
  listUniversities: {
    route: 'GET /universities',
    summary: 'All universities',
    access: 'public',
    response: listOf(university),
  },

  readToday: {
    route: 'GET /today',
    summary: 'The first page of every section',
    access: 'member',
    query: todayQuery,
    response: today,
  },
  listSection: {
    route: 'GET /nights',
    summary: 'A page of one section',
    access: 'member',
    query: sectionQuery,
    response: cardList,
  },
  searchNights: {
    route: 'GET /nights/search',
    summary: 'Find nights by title, venue, city or lineup, nearest first',
    access: 'member',
    rate: 'search',
    query: searchQuery,
    response: cardList,
  },
  listMyGoing: {
    route: 'GET /me/going',
    summary: 'Your unended marks, anywhere, by start',
    access: 'member',
    query: goingQuery,
    response: cardList,
  },
  listPins: {
    route: 'GET /nights/pins',
    summary: 'Every running or upcoming night. Without filters it has an ETag, and answers If-None-Match with 304.',
    access: 'member',
    query: pinsQuery,
    response: listOf(cardFacts),
  },
  listCards: {
    route: 'GET /nights/cards',
    summary: 'The cards of some pins, leaving out those that have ended or that you may not see',
    access: 'member',
    query: cardsQuery,
    response: cardList,
  },
  readNight: {
    route: 'GET /nights/:id',
    summary: 'One occurrence of a night',
    access: 'member',
    params: idParams,
    query: detailQuery,
    response: nightDetail,
  },
  listDates: {
    route: 'GET /nights/:id/dates',
    summary: "A night's dates that can be marked, or for its organizer the ended ones",
    access: 'member',
    params: idParams,
    query: datesQuery,
    response: listOf(nightDate),
  },
  markGoing: { route: 'POST /nights/:id/going', summary: 'Say that you are going', ...marking },
  unmarkGoing: { route: 'DELETE /nights/:id/going', summary: 'Take your mark back', ...marking },
} as const satisfies Record<string, Endpoint>;
