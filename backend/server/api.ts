import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { endpoints, faultsOf, type Endpoint, type EndpointName } from '@nightlife/contract';
import { LIMITS } from '@nightlife/contract/vocabulary';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { createViewerLookup } from '@/features/auth/viewer';
import type { Viewer } from '@/features/routing';
import { createListViewerLookup } from '@/features/today/list-viewer';
import { BOARD_ROUTES } from '@/features/today/routes';
import { bytesOf, type EncodedJson } from '@/foundation/encoded-json';
import { invalid } from '@/foundation/problem';
import { gateFor } from './access';
import type { Context } from './context';
import { allHandlers } from './route-table';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
}

/** Registers every endpoint of the contract, behind its gate and between its schemas. */
export function registerApi(api: FastifyInstance, context: Context) {
  const handlers = allHandlers(context);
  const lookUpViewer = createViewerLookup(context.db);
  const lookUpListViewer = createListViewerLookup(context.db, context.board);

  api.decorateRequest('viewer');
  api.setSerializerCompiler(serializerCompiler);
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    return error ? { error: invalid(faultsOf(error.issues, httpPart)) } : { value: data };
  });
  acceptEmptyJsonBodies(api);

  for (const [name, endpoint] of Object.entries(endpoints) as [EndpointName, Endpoint][]) {
    const [method, url] = endpoint.route.split(' ') as [string, string];
    const handle = handlers[name] as (call: object) => unknown;
    const onBoard = BOARD_ROUTES.some((boardRoute) => boardRoute === name);
    const admit = gateFor(endpoint, onBoard ? lookUpListViewer : lookUpViewer, context.limit);

    // A scope for each route, so that forms and files are read only where they are expected.
    api.register(async (scope) => {
      if (endpoint.consumes === 'application/x-www-form-urlencoded') await scope.register(formbody);
      if (endpoint.consumes === 'multipart/form-data') {
        await scope.register(multipart, {
          limits: { fileSize: LIMITS.posterBytes, files: 1, parts: 10, fieldSize: 1024 },
        });
      }
      scope.route({
        method,
        url,
        schema: schemaOf(name, endpoint),
        async onRequest(request) {
          request.viewer = await admit(request);
        },
        async handler(request, reply) {
          const { viewer, params, query, body } = request;
          reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
          const answer = await handle({ viewer, params, query, body, request, reply });
          if (answer === undefined) return reply.status(204).send();
          reply.type(endpoint.produces ?? 'application/json; charset=utf-8');
          return endpoint.response && typeof answer === 'string' ? bytesOf(answer as EncodedJson<unknown>) : answer;
        },
      });
    });
  }
}

function schemaOf(
  operationId: string,
  { summary, access, consumes, params, query, body, response }: Endpoint,
): FastifySchema {
  const described = {
    operationId,
    summary,
    tags: [access],
    consumes: consumes && [consumes],
    security: access === 'public' && [],
  };
  const parts = { ...described, params, querystring: query, body, response: response && { 200: response } };
  return Object.fromEntries(Object.entries(parts).filter(([, part]) => part));
}

// Many clients label a bodiless POST as JSON.
function acceptEmptyJsonBodies(api: FastifyInstance) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body) void parseJson(request, body, done);
    else done(null, undefined);
  });
}
