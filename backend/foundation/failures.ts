/** The driver's own error. Drizzle's wrapper quotes the query's parameters, which must never be logged. */
export function rootCause(error: unknown): Error & { code?: unknown; syscall?: unknown } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

export const sqlState = (error: unknown) => String(rootCause(error).code);

export const isDuplicate = (error: unknown) => sqlState(error) === '23505';
export const isBrokenReference = (error: unknown) => ['23503', '23001'].includes(sqlState(error));

const AWAY_CODES = /^(08...|57P0[123]|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres gives these errors no code.
const AWAY_MESSAGES = /Connection terminated|is not queryable/;

export function isDatabaseAway(error: unknown): boolean {
  const { code, message, syscall } = rootCause(error);
  // Node gives a request that its client gave up on the code of a lost connection too.
  if (message === 'aborted') return false;
  // A stopped server's Unix socket is gone, which the code alone would show as any missing file.
  return syscall === 'connect' || AWAY_CODES.test(String(code)) || AWAY_MESSAGES.test(message);
}

/** Every connection of the pool, or of PostgreSQL, was in use. */
export const isDatabaseBusy = (error: unknown) =>
  sqlState(error) === '53300' || rootCause(error).message === 'timeout exceeded when trying to connect';
