import { createReadStream, createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { pipeline as connectStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { explainFailure, OperatorError } from '@/foundation/operator-error';
import { isFromLaterRelease, knownMigrations } from '../schema-version';

// A backup is gzipped lines of JSON: a header, batches of rows, and an ending. Gzip's checksum shows any damage.

export const FORMAT = 'nightlife-backup-1';

const header = z.object({ format: z.literal(FORMAT), schemaVersion: z.number(), madeAt: z.string() });
const batch = z.object({ table: z.string(), rows: z.array(z.unknown()) });
const ending = z.object({ sequences: z.record(z.string(), z.string()), rowCount: z.number() });
const backupLine = z.union([batch, header, ending]);

export type BackupLine = z.infer<typeof backupLine>;

/** Writes a new file that only its owner may read, and leaves none if that fails. */
export async function writeBackupFile(file: string, lines: AsyncIterable<BackupLine>) {
  const claim = await open(file, 'wx', 0o600).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EEXIST' ? new OperatorError(`${file} already exists. Give a new name.`) : error;
  });
  await claim.close();

  async function* text() {
    for await (const line of lines) yield `${JSON.stringify(line)}\n`;
  }
  try {
    await pipeline(text, createGzip({ level: constants.Z_BEST_SPEED }), createWriteStream(file, { flush: true }));
  } catch (error) {
    await rm(file);
    throw error;
  }
}

export async function* readBackupFile(file: string): AsyncGenerator<BackupLine> {
  // A failure of either stream reaches the loop through the last one.
  const input = connectStreams(createReadStream(file), createGunzip(), () => {});
  let unfinished = '';
  for await (const text of input.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = text.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    yield* lines.map(parseLine);
  }
}

// The parser's own message would quote the data.
function parseLine(text: string): BackupLine {
  try {
    return backupLine.parse(JSON.parse(text));
  } catch {
    throw new Error('it holds a line that is not part of a backup');
  }
}

export interface CheckedBackup {
  file: string;
  schemaVersion: number;
}

/** Reads the file to its end, so that a bad one is refused before any database is opened. */
export function checkBackupFile(file: string): Promise<CheckedBackup> {
  return explainFailure(`${file} is not a whole nightlife backup`, async () => {
    let first: BackupLine | undefined;
    let last: BackupLine | undefined;
    let rowCount = 0;
    for await (last of readBackupFile(file)) {
      first ??= last;
      if ('rows' in last) rowCount += last.rows.length;
    }
    if (!first || !('format' in first)) throw new Error('it has no header');
    if (!last || !('rowCount' in last) || last.rowCount !== rowCount) throw new Error('part of it is missing');

    const { schemaVersion } = first;
    if (isFromLaterRelease(schemaVersion))
      throw new OperatorError(`${file} was made by a later release of nightlife. Restore it with that release.`);
    if (!knownMigrations().some(({ version }) => version === schemaVersion)) throw new Error('its schema is unknown');
    return { file, schemaVersion };
  });
}
