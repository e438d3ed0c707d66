import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { countedSlots } from '@/foundation/counted-slots';
import { invalid, tooFast } from '@/foundation/problem';
import { prepareImage, type PosterImages } from './prepare-image';

const UPLOADS_AN_ACCOUNT = 32;
const MOST_WAITING = 64;
const RETRY_AFTER_SECONDS = 10;

async function spool(request: FastifyRequest, file: FileHandle) {
  const part = await request
    .file({ throwFileSizeLimit: false })
    .catch(() => Promise.reject(invalid({ file: 'invalid' })));
  if (part?.fieldname !== 'file') throw invalid({ file: 'required' });
  // Only a failure of the disk names a system call.
  await writeFile(file, part.file).catch((error: NodeJS.ErrnoException) =>
    Promise.reject(error.syscall ? error : invalid({ file: 'invalid' })),
  );
  if (part.file.truncated) throw invalid({ file: 'image_too_many_bytes' }, 'too_large');
}

/** Uploads wait on the disk, and one at a time is in memory, so neither slow senders nor heavy images can fill it. */
export function createPosterReceiver(scale: number) {
  const queue = new PQueue({ concurrency: 1 });
  const takeSlot = countedSlots(UPLOADS_AN_ACCOUNT * scale);

  async function receive(request: FastifyRequest): Promise<PosterImages> {
    const path = join(tmpdir(), `nightlife-upload-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    try {
      // Without a name, it goes when it is closed or the process ends.
      await rm(path);
      await spool(request, file);
      if (queue.size >= MOST_WAITING) throw tooFast('poster queue', RETRY_AFTER_SECONDS);
      return await queue.add(async () => prepareImage(await buffer(file.createReadStream({ start: 0 }))));
    } finally {
      await file.close();
    }
  }

  return async (request: FastifyRequest, ownerId: string) => {
    const free = takeSlot(ownerId);
    if (!free) throw tooFast('uploads at once', RETRY_AFTER_SECONDS);
    return receive(request).finally(free);
  };
}
