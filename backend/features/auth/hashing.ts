import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';
import { tooFast } from '@/foundation/problem';

// Node has four threads for hashes, files and images together, so hashes get two.
const queue = new PQueue({ concurrency: 2 });
// Checks go before new passwords, and each kind has its own room in the queue.
const PRIORITY = { hash: 0, check: 1 };
const MOST_WAITING = 1000;
const RETRY_AFTER_SECONDS = 20;

async function enqueue<Result>(priority: number, work: () => Promise<Result>): Promise<Result> {
  if (queue.sizeBy({ priority }) >= MOST_WAITING) throw tooFast('password queue', RETRY_AFTER_SECONDS);
  return queue.add(work, { priority });
}

export const hashPassword = (password: string) => enqueue(PRIORITY.hash, () => hash(password));

/** Without a stored hash it takes as long, so that the time does not tell whether a username exists. */
export const matchesHash = (stored: string | undefined, password: string): Promise<boolean> =>
  enqueue(PRIORITY.check, () => (stored ? verify(stored, password) : hash(password).then(() => false)));
