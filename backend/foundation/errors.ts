import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { isBrokenReference, isDatabaseAway, isDatabaseBusy, rootCause } from './failures';
import { invalid, LimitReached, Problem } from './problem';

/** Logs where and why something failed, and none of the data involved. */
export function logFailure(log: FastifyBaseLogger, during: string, error: unknown) {
  const { code, message, stack } = rootCause(error);
  if (isDatabaseAway(error)) log.warn({ during, code }, 'The database is away');
  else if (isDatabaseBusy(error)) log.warn({ during, code }, 'No database connection was free');
  else log.error({ during, code, stack }, message);
}

export function problemFor(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500, code } = error as { statusCode?: number; code?: string };
  if (statusCode === 413) return new Problem('too_large', 'body must be at most 64 KB.', { body: 'too_long' });
  if (statusCode === 415) return new Problem('unsupported_type', 'Content-Type is not one that this route takes.');
  if (code === 'FST_ERR_BAD_URL') return invalid({ path: 'invalid' });
  if (statusCode < 500 || rootCause(error).message === 'aborted') return invalid({ body: 'invalid' });
  if (isBrokenReference(error)) return new Problem('wrong_state', 'Something that this refers to was just deleted.');
  if (isDatabaseAway(error) || isDatabaseBusy(error))
    return new Problem('database_away', 'The database is not answering. Try again shortly.');
  return new Problem('server_error', 'Something went wrong on the server.');
}

export function answerWithProblem(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const problem = problemFor(error);
  // The route's pattern and not its URL, which may hold a position.
  if (problem.status >= 500) logFailure(request.log, `${request.method} ${request.routeOptions.url}`, error);
  if (problem instanceof LimitReached) reply.header('retry-after', problem.retryAfterSeconds);
  reply.status(problem.status).type('application/json').header('cache-control', 'no-store').send(problem.body);
}
