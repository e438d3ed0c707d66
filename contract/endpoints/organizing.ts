import { z } from 'zod';
import { addressMatch, pointDescription } from '../schemas/catalog';
import { bothCoordinates, dateParams, id, idParams, listOf, positionFields, searchText } from '../schemas/common';
import { myNightsQuery, nightDetail, nightSummary } from '../schemas/nights';
import { dateChanges, impact, impactQuery, newNight, nightChanges } from '../schemas/organizing';
import type { Endpoint } from './endpoint';

export const organizingEndpoints = {
  searchAddresses: {
    route: 'GET /geo/search',
    summary: 'Find an address or venue, near ones first',
    access: 'member',
    rate: 'search',
    query: z.object({ q: searchText.min(1), ...positionFields, cityId: id.optional() }).superRefine(bothCoordinates),
    response: listOf(addressMatch),
  },
  describePoint: {
    route: 'GET /geo/point',
    summary: 'The city of a pair of coordinates, and where they are in words',
    access: 'member',
    rate: 'search',
    query: z.object({ lat: positionFields.lat.unwrap(), lng: positionFields.lng.unwrap() }),
    response: pointDescription,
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
    query: z.object({ key: id.optional() }),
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
} as const satisfies Record<string, Endpoint>;
