import { closeSync, constants, mkdirSync, openSync } from 'node:fs';
import { cp, readdir, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '@/foundation/operator-error';

/** Where a data folder keeps PostgreSQL's own files. */
export const clusterFolderIn = (dataDir: string) => join(dataDir, 'postgres');

/** Takes the operating system's lock on a data folder, which a crash releases. Returns the function that frees it. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(`DATA_DIR ${folder} is open in another nightlife process. Stop that one first.`);
}

// Left free, so that a copy never fills the disk under the running database.
const SPARE_BYTES = 50_000_000;

/** Copies the files of a cluster that nothing is writing to, to a folder on the same disk. */
export async function copyCluster(dataDir: string, to: string) {
  const from = clusterFolderIn(dataDir);
  const files = await Promise.all((await readdir(from, { recursive: true })).map((name) => stat(join(from, name))));
  const needed = sumBy(files, ({ size }) => size) + SPARE_BYTES;
  const { bavail, bsize } = await statfs(from);
  if (bavail * bsize < needed)
    throw new Error(`the disk of DATA_DIR needs ${Math.ceil(needed / 1e6)} MB free for a copy`);
  await cp(from, to, { recursive: true, mode: constants.COPYFILE_FICLONE });
}
