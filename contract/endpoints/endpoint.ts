import type { z } from 'zod';

/** `account` is any session; `member` has also finished onboarding. Moderators may organize too. */
export type Access = 'public' | 'account' | 'member' | 'organizer' | 'moderator';
export type RateScope = 'read' | 'write' | 'search' | 'upload' | 'outreach' | 'anonymous';

export interface Endpoint {
  route: `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  access: Access;
  /** By default `anonymous` for public routes, `read` for other GETs and `write` for the rest. */
  rate?: RateScope;
  /** A suspended person may use every GET, and the other routes only with this. */
  whileSuspended?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without it the route answers 204, or what `produces` names. */
  response?: z.ZodType;
  produces?: 'text/html' | 'image/jpeg';
  consumes?: 'application/x-www-form-urlencoded' | 'multipart/form-data';
}
