import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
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
