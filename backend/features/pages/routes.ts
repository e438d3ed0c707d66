import { LEGAL_PAGES, type Language } from '@nightlife/contract';
import accepts from 'accepts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '@/features/routing';
import { logFailure, problemFor } from '@/foundation/errors';
import { PAGE_POLICY } from '@/foundation/html-page';
import { networkOf } from '@/foundation/network';
import { legalPage } from './legal-page';
import { NIGHT_PAGE_HEADERS, nightPage, pageWithoutNight } from './night-page';
import { findSharedNight } from './shared-night';

const HTML = 'text/html; charset=utf-8';
const UNLISTED = { schema: { hide: true } };

/** A chat app's crawler names no language, and gets Portuguese. */
function languageOf({ raw, query }: FastifyRequest): Language {
  const { lang = accepts(raw).language('pt', 'en') } = query as { lang?: unknown };
  return /^pt/i.test(String(lang)) ? 'pt-PT' : 'en';
}

/** The pages that anyone can read without the app or an account. */
export function registerPublicPages(app: FastifyInstance, { db, settings, limit }: Services) {
  for (const name of LEGAL_PAGES) {
    app.get(`/legal/${name}`, UNLISTED, (request, reply) =>
      reply
        .type(HTML)
        .headers({ 'content-security-policy': PAGE_POLICY, 'cache-control': 'no-cache', vary: 'accept-language' })
        .send(legalPage(name, languageOf(request), settings.operator)),
    );
  }

  app.get<{ Params: { '*': string }; Querystring: { date?: unknown } }>(
    '/nights/*',
    UNLISTED,
    async (request, reply) => {
      const language = languageOf(request);
      reply.type(HTML).headers(NIGHT_PAGE_HEADERS);
      try {
        await limit('anonymous', networkOf(request.ip));
        const night = await findSharedNight(db, {
          id: request.params['*'].replace(/\/$/, ''),
          date: request.query.date,
        });
        if (!night) return pageWithoutNight(language, 'closed');
        return nightPage(language, night, { site: settings.publicUrl, userAgent: request.headers['user-agent'] ?? '' });
      } catch (error) {
        // Still a page, since it takes a signed-in reader on to the app and its copy of the night.
        const { status } = problemFor(error);
        if (status >= 500) logFailure(request.log, 'GET /nights/*', error);
        reply.status(status);
        return pageWithoutNight(language, 'failed');
      }
    },
  );
}
