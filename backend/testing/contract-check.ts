import { deepStrictEqual } from 'node:assert';
import { endpoints, FIELD_FAULTS, PROBLEM_STATUS } from '@nightlife/contract';
import { z } from 'zod';

const problem = z.object({
  error: z.object({
    code: z.enum(Object.keys(PROBLEM_STATUS)),
    message: z.string(),
    fields: z.record(z.string(), z.enum(FIELD_FAULTS)).optional(),
    limit: z.object({ name: z.string(), allowed: z.number(), liftsAt: z.iso.datetime() }).optional(),
  }),
});

// As in the router, `/nights/pins` comes before `/nights/:id`.
const routes = Object.values(endpoints)
  .sort((a, b) => a.route.split(':').length - b.route.split(':').length)
  .map(({ route, response }) => ({ pattern: new RegExp(`^${route.replaceAll(/:\w+/g, '[^/]*')}$`), response }));

/** Throws unless an answer has the fields of its schema, and no others. */
export function checkAgainstContract(method, path, status, json) {
  const call = `${method} ${path.split('?')[0]}`;
  const schema = status >= 400 ? json && problem : routes.find(({ pattern }) => pattern.test(call))?.response;
  if (schema) deepStrictEqual(json, schema.parse(json), `${call} answered with fields that its schema lacks`);
}
