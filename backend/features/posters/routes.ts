import { and, eq } from 'drizzle-orm';
import { posters } from '@/database/schema';
import { spenderFor } from '@/features/limits/daily-limits';
import type { Services, SomeHandlers } from '@/features/routing';
import { found } from '@/foundation/problem';
import { createPosterReceiver } from './receive';
import { isServed, storePoster } from './store';

// No shared cache may keep a poster, since it stops being served when its night is hidden.
const CACHING = 'private, max-age=86400';

export function posterRoutes(services: Services) {
  const { db, settings } = services;
  const receivePoster = createPosterReceiver(settings.rateLimitScale);
  return {
    uploadPoster: async (call) => ({
      posterUrl: await storePoster(
        db,
        call.viewer.id,
        await receivePoster(call.request, call.viewer.id),
        spenderFor(services, call),
      ),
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
