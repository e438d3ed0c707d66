import { z } from 'zod';
import { DECISIONS, HIDING_CAUSES, LIMITS, NIGHT_STATUSES, TIME_ZONES } from '../vocabulary';
import { id, paragraph, person } from './common';

export const reportInput = z.object({ reason: paragraph({ min: 1, max: LIMITS.reportReason }) });

/** `repeated` when this person had already reported it, and so nothing was queued. */
export const reportOutcome = z.object({ repeated: z.boolean() });

/** A report is of a night or of a person, and never names its author. */
export const report = z.object({
  id: z.string(),
  nightId: z.string().nullable(),
  nightTitle: z.string().nullable(),
  nightStatus: z.enum(NIGHT_STATUSES).nullable(),
  userId: z.string().nullable(),
  reason: z.string(),
  status: z.enum(['open', 'resolved']),
});

/** A night or a person before a moderator, with its open reports. */
export const moderationCase = z.object({
  id: z.string(),
  night: z
    .object({
      title: z.string(),
      thumbnailUrl: z.string().nullable(),
      localStart: z.string().nullable(),
      timeZone: z.enum(TIME_ZONES),
      venueName: z.string().nullable(),
      status: z.enum(NIGHT_STATUSES),
      hiddenBy: z.array(z.enum(HIDING_CAUSES)),
    })
    .nullable(),
  /** The night's organizer, or the person who was reported. */
  person,
  reports: z.array(report.pick({ id: true, reason: true })),
});
export type ModerationCase = z.infer<typeof moderationCase>;

/** The open reports that the moderator saw. Without them, a decision covers whatever is open. */
export const seenReports = z.object({ reportIds: z.array(id).max(LIMITS.reportsOnCase).optional() }).nullish();

export const suspensionTarget = z
  .object({ userId: id, nightId: id, reportId: id })
  .partial()
  .refine((target) => Object.keys(target).length === 1, { path: ['userId'] });
export type SuspensionTarget = z.infer<typeof suspensionTarget>;

export const suspension = z.object({
  id: z.string(),
  /** Null for the author of a report, who is known only by its `reason`. */
  person: person.nullable(),
  reason: z.string().nullable(),
  createdAt: z.string(),
});
export type Suspension = z.infer<typeof suspension>;

export const decision = z.object({
  id: z.string(),
  kind: z.enum(DECISIONS),
  /** Null once that account is deleted. */
  moderatorName: z.string().nullable(),
  /** The title or name at the time. Null for the author of a report. */
  subject: z.string().nullable(),
  createdAt: z.string(),
});
export type Decision = z.infer<typeof decision>;
