import { z } from 'zod';
import { artist, artistInput, city, cityInput, editOf, university, universityInput } from '../schemas/catalog';
import { id, idParams, listOf, pageQuery } from '../schemas/common';
import {
  decision,
  moderationCase,
  report,
  reportInput,
  reportOutcome,
  seenReports,
  suspension,
  suspensionTarget,
} from '../schemas/moderation';
import type { Endpoint } from './endpoint';

const reporting = {
  access: 'member',
  rate: 'outreach',
  params: idParams,
  body: reportInput,
  response: reportOutcome,
} as const;
const moderating = { access: 'moderator', params: idParams } as const;
const deciding = { ...moderating, body: seenReports } as const;
const listing = { access: 'moderator', query: pageQuery } as const;
const namedArtist = artist.omit({ following: true });

export const moderationEndpoints = {
  reportNight: {
    route: 'POST /nights/:id/report',
    summary: 'Report a night',
    ...reporting,
  },
  reportPerson: { route: 'POST /users/:id/report', summary: 'Report a person', ...reporting },

  listReports: {
    route: 'GET /moderation/reports',
    summary: 'Reports that await a decision, and those of hidden nights',
    access: 'moderator',
    query: pageQuery,
    response: listOf(report),
  },
  listQueue: {
    route: 'GET /moderation/queue',
    summary: 'The nights and people that await a decision, most urgent first',
    ...listing,
    response: listOf(moderationCase),
  },
  listHidden: {
    route: 'GET /moderation/hidden',
    summary: 'Hidden nights, latest first',
    ...listing,
    response: listOf(moderationCase),
  },
  readCase: {
    route: 'GET /moderation/nights/:id',
    summary: "A night's organizer and open reports",
    ...moderating,
    response: moderationCase,
  },
  hideNight: {
    route: 'POST /moderation/nights/:id/hide',
    summary: 'Hide a night and resolve its reports',
    ...deciding,
  },
  restoreNight: {
    route: 'POST /moderation/nights/:id/restore',
    summary: 'Restore a night and resolve its reports',
    ...deciding,
  },
  dismissPersonReports: {
    route: 'POST /moderation/users/:id/dismiss',
    summary: 'Resolve the reports of a person',
    ...deciding,
  },
  listSuspensions: {
    route: 'GET /moderation/suspensions',
    summary: 'Suspensions, latest first',
    ...listing,
    response: listOf(suspension),
  },
  suspend: {
    route: 'POST /moderation/suspensions',
    summary: "Suspend a person, a night's organizer or a report's author",
    access: 'moderator',
    body: suspensionTarget,
    response: z.object({ id: z.string() }),
  },
  liftSuspension: { route: 'DELETE /moderation/suspensions/:id', summary: 'Lift a suspension', ...moderating },
  listDecisions: {
    route: 'GET /moderation/decisions',
    summary: 'Who decided what, latest first',
    ...listing,
    response: listOf(decision),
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
    body: editOf(cityInput),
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
    body: editOf(universityInput),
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
    body: editOf(artistInput).required({ name: true }),
    response: namedArtist,
  },
  mergeArtist: {
    route: 'POST /moderation/artists/:id/merge',
    summary: "Give an artist's followers and nights to another, and remove the first",
    ...moderating,
    body: z.object({ intoId: id }),
  },
  deleteArtist: {
    route: 'DELETE /moderation/artists/:id',
    summary: 'Remove an artist, from every lineup too',
    ...moderating,
  },
} as const satisfies Record<string, Endpoint>;
