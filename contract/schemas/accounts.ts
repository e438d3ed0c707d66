import { z } from 'zod';
import {
  ALERT_CHANGES,
  ALERT_KINDS,
  LANGUAGE_TAGS,
  LIMITS,
  OPTIONAL_ALERT_KINDS,
  PUSH_PLATFORMS,
  ROLES,
  TIME_ZONES,
} from '../vocabulary';
import { calendarDate, id, line, person } from './common';

export const username = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9._-]{3,32}$/);
export const password = z.string().normalize().min(LIMITS.password.min).max(LIMITS.password.max);

/** What the app passes to the hosted page, and the page's forms pass on. */
export const signInRequest = z.object({
  redirect_uri: z
    .string()
    .max(500)
    .regex(/^[!-~]+$/),
  state: z
    .string()
    .min(1)
    .max(500)
    .regex(/^[ -~]+$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  lang: z.string().max(35).optional(),
});
export type SignInRequest = z.infer<typeof signInRequest>;

export const SIGN_IN_MODES = ['sign-in', 'sign-up', 'recover'] as const;
export type SignInMode = (typeof SIGN_IN_MODES)[number];
export const signInPageQuery = signInRequest.extend({ mode: z.enum(SIGN_IN_MODES).default('sign-in') });

// The credentials are checked by the route, so that a mistake in them comes back as the form.
export const signInForm = signInRequest.extend({
  username: z.string().default(''),
  password: z.string().default(''),
  recoveryCode: z.string().default(''),
});

export const sessionRequest = z.object({ code: z.string().min(1).max(200), codeVerifier: z.string().min(1).max(200) });

// Any text may be tried as the present password, so that a short one is told to be wrong.
export const passwordProof = z.object({ password: z.string().normalize().min(1).max(LIMITS.password.max) });
export const passwordChange = passwordProof.extend({ newPassword: password });

export const me = z.object({
  id: z.string(),
  onboarded: z.boolean(),
  displayName: z.string().nullable(),
  tag: z.string(),
  birthDate: z.string().nullable(),
  universityId: z.string().nullable(),
  cityId: z.string().nullable(),
  locationEnabled: z.boolean(),
  role: z.enum(ROLES),
  suspended: z.boolean(),
  goingCount: z.number(),
  level: z.number(),
  nextLevelAt: z.number(),
  alerts: z.record(z.enum(OPTIONAL_ALERT_KINDS), z.boolean()),
});
export type Me = z.infer<typeof me>;

export const profileChanges = z
  .strictObject({
    displayName: line(LIMITS.displayName),
    birthDate: calendarDate,
    acceptTerms: z.literal(true),
    universityId: id.nullable(),
    cityId: id.nullable(),
    locationEnabled: z.boolean(),
    pushToken: line({ min: 1, max: 512 }).nullable(),
    /** These two go with `pushToken`. */
    pushPlatform: z.enum(PUSH_PLATFORMS),
    pushLanguage: z.enum(LANGUAGE_TAGS),
    alerts: z.partialRecord(z.enum(OPTIONAL_ALERT_KINDS), z.boolean()),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

export const alert = z.object({
  id: z.string(),
  kind: z.enum(ALERT_KINDS),
  nightId: z.string().nullable(),
  nightTitle: z.string().nullable(),
  occurrenceDate: z.string().nullable(),
  localStart: z.string().nullable(),
  timeZone: z.enum(TIME_ZONES).nullable(),
  venueName: z.string().nullable(),
  artistName: z.string().nullable(),
  person: person.omit({ tag: true }).nullable(),
  changes: z.array(z.enum(ALERT_CHANGES)),
  /** How many of the recipient's later dates the same happened to. */
  laterDates: z.number(),
  read: z.boolean(),
  sentAt: z.string(),
});
export type Alert = z.infer<typeof alert>;
