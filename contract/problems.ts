/** Every `error.code` that the server sends, with its HTTP status. The app translates the code. */
export const PROBLEM_STATUS = {
  invalid: 400,
  no_session: 401,
  not_onboarded: 403,
  not_allowed: 403,
  under_age: 403,
  suspended: 403,
  not_found: 404,
  night_ended: 409,
  night_started: 409,
  night_hidden: 409,
  night_edited: 409,
  organizer_suspended: 409,
  date_taken: 409,
  wrong_state: 409,
  name_taken: 409,
  in_use: 409,
  too_large: 413,
  unsupported_type: 415,
  too_fast: 429,
  paused: 429,
  daily_limit: 429,
  server_error: 500,
  database_away: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** The values of `error.fields`: what is wrong with each named field. */
export const FIELD_FAULTS = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_many',
  'out_of_range',
  'control_characters',
  'unknown',
  'read_only',
  'taken',
  'wrong_password',
  'common_password',
  'in_the_past',
  'before_start',
  'over_24_hours',
  'outside_portugal',
  'image_heic',
  'image_other_format',
  'image_damaged',
  'image_too_many_bytes',
  'image_too_many_pixels',
  'image_too_heavy',
] as const;
export type FieldFault = (typeof FIELD_FAULTS)[number];
export type FieldFaults = Record<string, FieldFault>;

/** The daily limit that refused a request, how much it allows, and from when the request would pass. */
export interface ReachedLimit {
  name: 'nights' | 'nights_at_address' | 'drafts' | 'artists' | 'posters' | 'reports' | 'university_changes';
  allowed: number;
  liftsAt: string;
}

export interface ProblemBody {
  error: { code: ProblemCode; message: string; fields?: FieldFaults; limit?: ReachedLimit };
}
