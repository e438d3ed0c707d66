import type { z } from 'zod';
import type { EndpointName, endpoints } from './endpoints';

// Types only, so that the app's calls are checked against the route table without loading its schemas.

type Table = { [Name in EndpointName as (typeof endpoints)[Name]['route']]: (typeof endpoints)[Name] };

export type Route = keyof Table;

/** The fields that may be left out, with the values that they stand for and not their text in an address. */
type Fields<Entry, Part extends string> =
  Entry extends Record<Part, z.ZodType<infer Parsed, infer Given>>
    ? { [Name in keyof Given]: Name extends keyof Parsed ? Parsed[Name] : never }
    : unknown;

type Body<Entry> = Entry extends { body: infer Schema extends z.ZodType }
  ? { body: z.input<Schema> }
  : Entry extends { consumes: 'multipart/form-data' }
    ? { body: FormData }
    : unknown;

type OrVoid<Given> = unknown extends Given ? void : object extends Given ? Given | void : Given;

/** What a call takes: the fields of its path and its query side by side, and its `body`. */
export type Input<R extends Route> = OrVoid<Fields<Table[R], 'params'> & Fields<Table[R], 'query'> & Body<Table[R]>>;

export type Output<R extends Route> = Table[R] extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : null;
