import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { posters } from '@/database/schema';
import { spenderFor } from '@/features/limits/daily-limits';
import type { Services, SomeHandlers } from '@/features/routing';
import { found, invalid } from '@/foundation/problem';
import { isServed, storePoster } from './store';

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

// No shared cache may keep a poster, since it stops being served when its night is hidden.
const CACHING = 'private, max-age=86400';

export function posterRoutes(services: Services) {
  const { db } = services;
  return {
    uploadPoster: async (call) => ({
      posterUrl: await storePoster(db, call.viewer.id, await readUpload(call.request), spenderFor(services, call)),
    }),

    async readPoster({ params, query, request, reply }) {
      const column = params.size === 'poster.jpg' ? posters.image : posters.thumbnail;
      const [poster] = await db
        .select({ bytes: column })
        .from(posters)
        .where(and(eq(posters.id, params.id), isServed(query.key)));
      const { bytes } = found(poster, 'poster');
      const etag = `"${params.id}"`;
      reply.header('cache-control', CACHING).header('etag', etag);
      if (request.headers['if-none-match'] !== etag) return bytes;
      reply.status(304);
      return '';
    },
  } satisfies SomeHandlers;
}
