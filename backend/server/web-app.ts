import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_FOLDER } from '@/foundation/paths';
import { notFound } from '@/foundation/problem';
import type { Settings } from '@/foundation/settings';

/** Serves the web build: its files, which are named by their content, and its page for every link of the app. */
export async function registerWebApp(app: FastifyInstance, { publicUrl }: Settings) {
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

  app.get<{ Params: { '*': string } }>('/*', { compress: false, schema: { hide: true } }, (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('api/')) throw notFound('route');
    // The file sent depends on it, and @fastify/static does not say so.
    reply.header('vary', 'accept-encoding');
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (path === 'favicon.ico') return reply.sendFile(path, { maxAge: '1d' });
    // Sign-in returns only to the public address, and browsers treat these two names as different sites.
    if (request.hostname === '127.0.0.1' && new URL(publicUrl).hostname === 'localhost') {
      return reply.redirect(publicUrl + request.url);
    }
    return reply.sendFile('index.html', { maxAge: 0 });
  });
}
