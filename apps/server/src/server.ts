import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { features } from './features.ts';
import { registerRefusalAudit } from './http/audit-refusals.ts';
import { parseBinaryBody } from './http/binary-body.ts';
import { handleError } from './http/error-handler.ts';
import { registerJsonParser } from './http/json-body.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createNotFoundError } from './http/request-error.ts';
import { createRouter } from './http/router.ts';
import { compileSerializer } from './http/serialization.ts';
import { RequestLogController } from './logging.ts';
import type { Services } from './services.ts';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
/** The time to receive a whole request, which can be an import file of a million rows. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;

/** The headers that matter for JSON and downloads. The routes that serve HTML add the rest. */
function addCommonHeaders(app: FastifyInstance, isHttps: boolean): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('x-content-type-options', 'nosniff');
    if (isHttps) reply.header('strict-transport-security', 'max-age=31536000');
    done();
  });
}

export async function createServer(services: Services): Promise<FastifyInstance> {
  const { allowedOrigins, publicUrl, trustedProxies } = services.settings;
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));
  app.addContentTypeParser('application/octet-stream', parseBinaryBody);
  registerJsonParser(app);
  registerRefusalAudit(app, services);
  addCommonHeaders(app, publicUrl.startsWith('https:'));

  await app.register(cookie, { hook: false });
  if (allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await registerOpenApi(app);

  const router = createRouter(app, services);
  for (const addRoutes of features.flatMap((feature) => feature.routes ?? [])) addRoutes(router);
  return app;
}
