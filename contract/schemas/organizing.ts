import { z } from 'zod';
import type { FieldFaults } from '../problems';
import { LIMITS, NIGHT_TYPES } from '../vocabulary';
import { artistInput } from './catalog';
import { bothCoordinates, calendarDate, id, latitude, line, longitude, paragraph, queryList } from './common';

/** An instant when it has an offset, and the venue's wall clock when it has none. */
const moment = z
  .string()
  .trim()
  .overwrite((text) => text.replace(' ', 'T').replace(/(T\d\d:\d\d)(?=[Z+-]|$)/, '$1:00'))
  .check(z.iso.datetime({ offset: true, local: true }))
  .regex(/^2\d{3}-.{14}(\.\d{1,9})?(Z|[+-]\d\d:\d\d)?$/);

const dateFields = z.object({
  title: line(LIMITS.title),
  type: z.enum(NIGHT_TYPES).nullish(),
  description: paragraph({ min: 0, max: LIMITS.description }).nullish(),
  posterUrl: z.string().max(200).nullish(),
  venueName: line({ min: 1, max: 80 }).nullish(),
  address: line({ min: 0, max: 200 }).nullish(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  startAt: moment.nullish(),
  endAt: moment.nullish(),
  lineup: z
    .array(z.union([z.object({ artistId: id }), artistInput]))
    .max(LIMITS.lineup)
    .optional(),
});

const nightFields = dateFields.extend({
  weekly: z.boolean().optional(),
  universityIds: z.array(id).max(200).optional(),
  status: z.enum(['draft', 'published']).optional(),
});

/** The version that the editor showed. If the night was edited since, nothing changes. */
const version = z.int().min(0);

// Strict, so that `universityIds` or `weekly` is refused here and not ignored.
export const dateChanges = dateFields.extend({ version }).partial().strict().superRefine(bothCoordinates);
export type DateChanges = z.infer<typeof dateChanges>;

export const nightChanges = nightFields
  .extend({ version, fromDate: calendarDate })
  .partial()
  .superRefine(bothCoordinates);
export type NightChanges = z.infer<typeof nightChanges>;

/** An edit that is yet to be made: the universities that it would limit the night to, and its new last date. */
export const impactQuery = z.object({ universityIds: queryList(id).optional(), lastDate: calendarDate.optional() });
export type ImpactQuery = z.infer<typeof impactQuery>;

/** How many people have marked an unended date, and how many of them would lose a mark. */
export const impact = z.object({ attendees: z.number(), losing: z.number() });

/** Sending the same `requestKey` again updates the night that it first made, so a retry never publishes twice. */
export const newNight = nightFields.extend({ requestKey: id.optional() }).superRefine(bothCoordinates);
export type NewNight = z.infer<typeof newNight>;

const NEEDED_TO_PUBLISH = ['posterUrl', 'type', 'venueName', 'lat', 'startAt'] as const;

export function missingToPublish(night: Partial<Record<(typeof NEEDED_TO_PUBLISH)[number], unknown>>): FieldFaults {
  const missing = NEEDED_TO_PUBLISH.filter((field) => night[field] === undefined || night[field] === null);
  return Object.fromEntries(missing.map((field) => [field, 'required']));
}
