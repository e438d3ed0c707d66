import {
  PROBLEM_STATUS,
  type FieldFault,
  type FieldFaults,
  type ProblemBody,
  type ProblemCode,
  type ReachedLimit,
} from '@nightlife/contract';

/** A refusal that is sent to the client as it stands. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly fields?: FieldFaults,
  ) {
    super(message);
  }

  get status(): number {
    return PROBLEM_STATUS[this.code];
  }

  get body(): ProblemBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** A 429, which says when to try again. */
export class LimitReached extends Problem {
  constructor(
    code: 'too_fast' | 'paused' | 'daily_limit',
    message: string,
    readonly retryAfterSeconds: number,
    /** Names the limit in the metrics and the log. */
    readonly limitName: string,
    readonly limit?: ReachedLimit,
  ) {
    super(code, message);
  }

  override get body(): ProblemBody {
    return { error: { ...super.body.error, limit: this.limit } };
  }
}

export const tooFast = (limitName: string, seconds: number) =>
  new LimitReached('too_fast', `Too many requests. Try again in ${seconds} s.`, seconds, limitName);

const FAULT_TEXT: Record<FieldFault, string> = {
  required: 'is required',
  invalid: 'is not valid',
  too_short: 'is too short',
  too_long: 'is too long',
  too_many: 'has too many items',
  out_of_range: 'is out of range',
  control_characters: 'must not hold control characters',
  unknown: 'names something that does not exist',
  read_only: 'cannot be set',
  taken: 'is already in the catalog',
  wrong_password: 'is wrong',
  common_password: 'is too common',
  in_the_past: 'must be in the future',
  before_start: 'must be after the start',
  over_24_hours: 'must be at most 24 hours after the start; publish a longer festival as one night a day',
  outside_portugal: 'must be inside Portugal',
  image_heic: 'is a HEIC image; send a JPEG or PNG',
  image_other_format: 'must be a JPEG or PNG',
  image_damaged: 'is a damaged image',
  image_too_many_bytes: 'must be at most 10 MB',
  image_too_many_pixels: 'must be at most 120 megapixels',
  image_too_heavy: 'needs too much memory to decode; send it smaller, or neither progressive nor interlaced',
};

export function invalid(fields: FieldFaults, code: ProblemCode = 'invalid'): Problem {
  const sentences = Object.entries(fields).map(([field, fault]) => `${field} ${FAULT_TEXT[fault]}.`);
  return new Problem(code, sentences.join(' '), fields);
}

export const notFound = (thing: string) => new Problem('not_found', `There is no such ${thing}.`);
export const suspended = () => new Problem('suspended', 'This account is suspended.');
export const changedMeanwhile = () => new Problem('wrong_state', 'That changed meanwhile. Look again and retry.');
export const noSession = () => new Problem('no_session', 'Sign in first.');

export function found<Value>(value: Value | undefined, thing: string): Value {
  if (value === undefined) throw notFound(thing);
  return value;
}
