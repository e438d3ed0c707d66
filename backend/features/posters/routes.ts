import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { posters } from '@/database/schema';
import type { Services, SomeHandlers } from '@/features/routing';
import { found, invalid } from '@/foundation/problem';
import { storePoster } from './store';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  let upload: Buffer | undefined;
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') upload = await part.toBuffer();
  } catch (error) {
    const tooLarge = (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE';
    throw tooLarge ? invalid({ file: 'image_too_many_bytes' }, 'too_large') : invalid({ file: 'invalid' });
  }
  if (!upload) throw invalid({ file: 'required' });
  return upload;
}

export function posterRoutes({ db }: Services) {
  return {
    uploadPoster: async ({ viewer, request }) => ({
      posterUrl: await storePoster(db, viewer.id, await readUpload(request)),
    }),

    async readPoster({ params, reply }) {
      const column = params.size === 'poster.jpg' ? posters.image : posters.thumbnail;
      const [poster] = await db.select({ bytes: column }).from(posters).where(eq(posters.id, params.id));
      const { bytes } = found(poster, 'poster');
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return bytes;
    },
  } satisfies SomeHandlers;
}
