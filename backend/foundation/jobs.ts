import type { FastifyBaseLogger } from 'fastify';
import { logFailure } from './errors';

export interface Job {
  /** Runs it soon, or once more if it is running. Settles when that run is over, and never rejects. */
  run: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Background work that repeats, never overlaps itself and survives its own failures. */
export function startJob(
  log: FastifyBaseLogger,
  name: string,
  everyMs: number,
  work: (stopping: AbortSignal) => Promise<unknown>,
): Job {
  const stopping = new AbortController();
  let latest = Promise.resolve();
  let waiting = false;

  function run() {
    if (waiting) return latest;
    waiting = true;
    latest = latest.then(async () => {
      waiting = false;
      if (!stopping.signal.aborted) await work(stopping.signal).catch((error) => logFailure(log, name, error));
    });
    return latest;
  }

  const timer = setInterval(run, everyMs).unref();
  return {
    run,
    stop() {
      clearInterval(timer);
      stopping.abort();
      return latest;
    },
  };
}
