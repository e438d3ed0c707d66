import type { EndpointName, endpoints } from '@nightlife/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Viewer } from '@/features/auth/viewer';
import type { ListViewer } from '@/features/today/list-viewer';

/** Routes served from the board. Their session query also brings what a list needs. */
export const BOARD_ROUTES = ['readToday', 'listSection', 'listPins', 'listArtistNights'] as const;

/** JSON put together from parts that each went through their schema. */
export class Serialized {
  constructor(readonly json: string) {}
}

type Table = typeof endpoints;
type Part<Name extends EndpointName, Key extends string> =
  Table[Name] extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

type ViewerOf<Name extends EndpointName> = Table[Name]['access'] extends 'public'
  ? undefined
  : Name extends (typeof BOARD_ROUTES)[number]
    ? ListViewer
    : Viewer;

export interface Call<Name extends EndpointName> {
  viewer: ViewerOf<Name>;
  params: Part<Name, 'params'>;
  query: Part<Name, 'query'>;
  body: Part<Name, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Name extends EndpointName> = Table[Name] extends { response: z.ZodType }
  ? Part<Name, 'response'> | Serialized
  : Table[Name] extends { produces: string }
    ? string | Uint8Array
    : void;

export type Handlers = { [Name in EndpointName]: (call: Call<Name>) => Answer<Name> | Promise<Answer<Name>> };
export type SomeHandlers = Partial<Handlers>;
