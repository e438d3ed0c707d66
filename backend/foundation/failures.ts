/** The driver's own error. Drizzle's wrapper quotes the query's parameters, which must never be logged. */
export function rootCause(error: unknown): Error & { code?: unknown; syscall?: unknown } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

export const sqlState = (error: unknown) => String(rootCause(error).code);

export const isDuplicate = (error: unknown) => sqlState(error) === '23505';
export const isBrokenReference = (error: unknown) => ['23503', '23001'].includes(sqlState(error));

const AWAY_CODES = /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres gives these errors no code.
const AWAY_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable|Query read timeout/;

export function isDatabaseAway(error: unknown): boolean {
  const { code, message, syscall } = rootCause(error);
  // A stopped server's Unix socket is gone, which the code alone would show as any missing file.
  return syscall === 'connect' || AWAY_CODES.test(String(code)) || AWAY_MESSAGES.test(message);
}
