import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';

// Node has four threads for hashes, files and images together, so hashes get two. Checks go before new passwords.
const queue = new PQueue({ concurrency: 2 });

export const hashPassword = (password: string) => queue.add(() => hash(password));

/** Without a stored hash it takes as long, so that the time does not tell whether a username exists. */
export const matchesHash = (stored: string | undefined, password: string): Promise<boolean> =>
  queue.add(() => (stored ? verify(stored, password) : hash(password).then(() => false)), { priority: 1 });
