import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { registerPublicPages } from '@/features/pages/routes';
import type { Services } from '@/features/routing';
import { WEB_APP_FOLDER } from '@/foundation/paths';
import { notFound } from '@/foundation/problem';

const NAMED_BY_CONTENT = /^(_expo|assets)\//;
const FIXED_NAMES = /^(manifest\.webmanifest|service-worker\.js|icons\/\d+\.png)$/;

/** Serves the public pages and the web build: its files, and its page for every other link of the app. */
export async function registerWebApp(app: FastifyInstance, services: Services) {
  const { publicUrl } = services.settings;
  await app.register(helmet, {
    // The sign-in pop-up must be able to reach the window that opened it.
    crossOriginOpenerPolicy: false,
    // Mapbox checks a token's allowed origins against the referrer.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'https://api.mapbox.com'],
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(staticFiles, { root: WEB_APP_FOLDER, serve: false, preCompressed: true });

  registerPublicPages(app, services);

  app.get<{ Params: { '*': string } }>('/*', { compress: false, schema: { hide: true } }, (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('api/')) throw notFound('route');
    // The file sent depends on it, and @fastify/static does not say so.
    reply.header('vary', 'accept-encoding');
    if (NAMED_BY_CONTENT.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (FIXED_NAMES.test(path)) return reply.sendFile(path, { maxAge: 0 });
    // Sign-in returns only to the public address, and browsers treat these two names as different sites.
    if (request.hostname === '127.0.0.1' && new URL(publicUrl).hostname === 'localhost') {
      return reply.redirect(publicUrl + request.url);
    }
    return reply.sendFile('index.html', { maxAge: 0 });
  });
}
