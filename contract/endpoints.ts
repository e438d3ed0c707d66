import { z } from 'zod';
import { alert, me, profileChanges, sessionRequest, signInForm, signInPageQuery } from './schemas/accounts';
import { addressMatch, artist, artistInput, city, cityInput, university, universityInput } from './schemas/catalog';
import {
  dateParams,
  id,
  idParams,
  latitude,
  listOf,
  longitude,
  pageFields,
  pageQuery,
  person,
  positionFields,
  queryFlag,
  searchText,
} from './schemas/common';
import { friendCircle, requestOutcome } from './schemas/friends';
import {
  cardList,
  datesQuery,
  detailQuery,
  goingQuery,
  goingState,
  myNightsQuery,
  namedDate,
  nightDate,
  nightDetail,
  nightSummary,
  occurrenceQuery,
  pin,
  placeQuery,
  searchQuery,
  sectionQuery,
  today,
  todayQuery,
} from './schemas/nights';
import { dateChanges, impact, impactQuery, newNight, nightChanges, report, reportInput } from './schemas/organizing';
import { LIMITS } from './vocabulary';

/** `account` is any session; `member` has also finished onboarding. Moderators may organize too. */
export type Access = 'public' | 'account' | 'member' | 'organizer' | 'moderator';
export type RateScope = 'read' | 'write' | 'search' | 'upload' | 'outreach' | 'anonymous' | 'signIn';

export interface Endpoint {
  route: `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  access: Access;
  /** By default `anonymous` for public routes, `read` for other GETs and `write` for the rest. */
  rate?: RateScope;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without it the route answers 204, or what `produces` names. */
  response?: z.ZodType;
  produces?: 'text/html' | 'image/jpeg';
  consumes?: 'application/x-www-form-urlencoded' | 'multipart/form-data';
}

const hostedForm = {
  access: 'public',
  rate: 'signIn',
  body: signInForm,
  consumes: 'application/x-www-form-urlencoded',
  produces: 'text/html',
} as const;
const marking = { access: 'member', params: idParams, query: occurrenceQuery, response: goingState } as const;
const moderating = { access: 'moderator', params: idParams } as const;
const namedArtist = artist.omit({ following: true });

/** The route table. The server, its OpenAPI page and the privacy and bad-input tests are all driven by it. */
export const endpoints = {
  health: {
    route: 'GET /health',
    summary: 'Whether the server can serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  appConfig: {
    route: 'GET /config',
    summary: 'Settings that the app needs',
    access: 'member',
    response: z.object({ mapboxToken: z.string().nullable() }),
  },

  signInPage: {
    route: 'GET /auth/sign-in',
    summary: 'The hosted sign-in page',
    access: 'public',
    query: signInPageQuery,
    produces: 'text/html',
  },
  signIn: { route: 'POST /auth/sign-in', summary: 'Sign in and redirect to the app', ...hostedForm },
  signUp: { route: 'POST /auth/sign-up', summary: 'Create an account', ...hostedForm },
  recover: { route: 'POST /auth/recover', summary: 'Set a new password with the recovery code', ...hostedForm },
  openSession: {
    route: 'POST /auth/session',
    summary: 'Trade a sign-in code for a token',
    access: 'public',
    body: sessionRequest,
    response: z.object({ token: z.string() }),
  },
  closeSession: { route: 'DELETE /auth/session', summary: 'Sign out', access: 'account' },

  readMe: { route: 'GET /me', summary: 'Your profile and level', access: 'account', response: me },
  updateMe: {
    route: 'PATCH /me',
    summary: 'Onboard, or change your profile',
    access: 'account',
    body: profileChanges,
    response: me,
  },
  deleteMe: { route: 'DELETE /me', summary: 'Delete your account', access: 'account' },
  becomeOrganizer: {
    route: 'POST /me/organizer',
    summary: 'Accept the organizer terms',
    access: 'member',
    body: z.object({ acceptTerms: z.literal(true) }),
    response: me,
  },
  listLostMarks: {
    route: 'GET /me/lost-marks',
    summary: 'The marks that you would lose at another university, or at none',
    access: 'member',
    query: z.object({ universityId: id.optional() }),
    response: listOf(namedDate),
  },
  readAlerts: { route: 'POST /notifications/read', summary: 'Mark your alerts as read', access: 'member' },
  listAlerts: {
    route: 'GET /notifications',
    summary: 'Your alerts, newest first',
    access: 'member',
    query: pageQuery,
    response: listOf(alert),
  },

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
    summary: 'Every running or upcoming night',
    access: 'member',
    response: listOf(pin),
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
  reportNight: {
    route: 'POST /nights/:id/report',
    summary: 'Report a night',
    access: 'member',
    rate: 'outreach',
    params: idParams,
    body: reportInput,
  },

  searchPeople: {
    route: 'GET /users',
    summary: 'Find people by name',
    access: 'member',
    rate: 'search',
    query: z.object({ q: searchText.min(LIMITS.peopleQuery) }),
    response: listOf(person),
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
    body: z.object({ status: z.enum(['accepted', 'declined']) }),
    response: requestOutcome,
  },
  removeFriend: {
    route: 'DELETE /friends/:userId',
    summary: 'End a friendship or withdraw a request',
    access: 'member',
    params: z.object({ userId: id }),
  },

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
  followArtist: { route: 'POST /artists/:id/follow', summary: 'Follow an artist', access: 'member', params: idParams },
  unfollowArtist: {
    route: 'DELETE /artists/:id/follow',
    summary: 'Stop following an artist',
    access: 'member',
    params: idParams,
  },

  searchAddresses: {
    route: 'GET /geo/search',
    summary: 'Find an address or venue',
    access: 'member',
    rate: 'search',
    query: z.object({ q: searchText.min(1) }),
    response: listOf(addressMatch),
  },
  describePoint: {
    route: 'GET /geo/point',
    summary: 'The city of a pair of coordinates',
    access: 'member',
    rate: 'search',
    query: z.object({ lat: positionFields.lat.unwrap(), lng: positionFields.lng.unwrap() }),
    response: z.object({ lat: latitude, lng: longitude, cityId: z.string() }),
  },
  uploadPoster: {
    route: 'POST /posters',
    summary: 'Upload a JPEG or PNG in the field `file`',
    access: 'organizer',
    rate: 'upload',
    consumes: 'multipart/form-data',
    response: z.object({ posterUrl: z.string() }),
  },
  readPoster: {
    route: 'GET /posters/:id/:size',
    summary: 'A poster or its thumbnail',
    access: 'public',
    params: z.object({ id, size: z.enum(['poster.jpg', 'thumbnail.jpg']) }),
    produces: 'image/jpeg',
  },
  createNight: {
    route: 'POST /nights',
    summary: 'Save a draft or publish a night',
    access: 'organizer',
    body: newNight,
    response: nightDetail,
  },
  updateNight: {
    route: 'PATCH /nights/:id',
    summary: 'Edit or publish your night',
    access: 'organizer',
    params: idParams,
    body: nightChanges,
    response: nightDetail,
  },
  deleteNight: {
    route: 'DELETE /nights/:id',
    summary: 'Delete your night and tell its attendees',
    access: 'organizer',
    params: idParams,
  },
  updateDate: {
    route: 'PATCH /nights/:id/dates/:date',
    summary: 'Change one date of your night',
    access: 'organizer',
    params: dateParams,
    body: dateChanges,
    response: nightDetail,
  },
  cancelDate: {
    route: 'DELETE /nights/:id/dates/:date',
    summary: 'Cancel one date of your night and tell its attendees',
    access: 'organizer',
    params: dateParams,
  },
  readImpact: {
    route: 'GET /nights/:id/impact',
    summary: 'How many people an edit of your night would take a mark from',
    access: 'organizer',
    params: idParams,
    query: impactQuery,
    response: impact,
  },
  listMyNights: {
    route: 'GET /me/nights',
    summary: 'Your nights, newest first, or one group of them by date',
    access: 'organizer',
    query: myNightsQuery,
    response: listOf(nightSummary),
  },

  listReports: {
    route: 'GET /moderation/reports',
    summary: 'Reports that await a decision, and those of hidden nights',
    access: 'moderator',
    query: pageQuery,
    response: listOf(report),
  },
  hideNight: { route: 'POST /moderation/nights/:id/hide', summary: 'Hide a night', ...moderating },
  restoreNight: {
    route: 'POST /moderation/nights/:id/restore',
    summary: 'Restore a night and resolve its reports',
    ...moderating,
  },
  createCity: {
    route: 'POST /moderation/cities',
    summary: 'Add a city',
    access: 'moderator',
    body: cityInput,
    response: city,
  },
  updateCity: {
    route: 'PATCH /moderation/cities/:id',
    summary: 'Edit a city',
    ...moderating,
    body: cityInput.partial(),
    response: city,
  },
  deleteCity: { route: 'DELETE /moderation/cities/:id', summary: 'Delete an unused city', ...moderating },
  createUniversity: {
    route: 'POST /moderation/universities',
    summary: 'Add a university',
    access: 'moderator',
    body: universityInput,
    response: university,
  },
  updateUniversity: {
    route: 'PATCH /moderation/universities/:id',
    summary: 'Edit a university',
    ...moderating,
    body: universityInput.partial(),
    response: university,
  },
  deleteUniversity: {
    route: 'DELETE /moderation/universities/:id',
    summary: 'Delete an unused university',
    ...moderating,
  },
  createArtist: {
    route: 'POST /moderation/artists',
    summary: 'Add an artist',
    access: 'moderator',
    body: artistInput,
    response: namedArtist,
  },
  updateArtist: {
    route: 'PATCH /moderation/artists/:id',
    summary: 'Rename an artist',
    ...moderating,
    body: artistInput,
    response: namedArtist,
  },
  deleteArtist: { route: 'DELETE /moderation/artists/:id', summary: 'Delete an unused artist', ...moderating },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof endpoints;
