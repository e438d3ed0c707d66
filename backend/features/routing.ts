import type { EndpointName, endpoints, Role } from '@nightlife/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Db } from '@/database/database';
import type { EncodedJson } from '@/foundation/encoded-json';
import type { EventBus } from '@/foundation/event-bus';
import type { Monitor } from '@/foundation/monitor';
import type { RateLimiter } from '@/foundation/rate-limits';
import type { Settings } from '@/foundation/settings';

/** What the routes of any feature may be built from. */
export interface Services {
  db: Db;
  settings: Settings;
  events: EventBus;
  limit: RateLimiter;
  monitor: Monitor;
  /** A keyed hash of the network address that a request came from. */
  addressOf: (request: FastifyRequest) => string;
}

/** The person behind a request, as they are in the database at that moment. */
export interface Viewer {
  id: string;
  sessionHash: string;
  onboarded: boolean;
  role: Role;
  suspended: boolean;
  universityId: string | null;
  cityId: string | null;
}

type Table = typeof endpoints;
type Part<Name extends EndpointName, Key extends string> =
  Table[Name] extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export interface Call<Name extends EndpointName, Caller = Viewer> {
  viewer: Table[Name]['access'] extends 'public' ? undefined : Caller;
  params: Part<Name, 'params'>;
  query: Part<Name, 'query'>;
  body: Part<Name, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Name extends EndpointName> = Table[Name] extends { response: z.ZodType }
  ? Part<Name, 'response'> | EncodedJson<Part<Name, 'response'>> | Buffer
  : Table[Name] extends { produces: string }
    ? string | Uint8Array
    : void;

export type Handlers<Names extends EndpointName = EndpointName, Caller = Viewer> = {
  [Name in Names]: (call: Call<Name, Caller>) => Answer<Name> | Promise<Answer<Name>>;
};
export type SomeHandlers = Partial<Handlers>;
