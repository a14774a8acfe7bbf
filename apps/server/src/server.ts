import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { features } from './features.ts';
import { parseBinaryBody } from './http/binary-body.ts';
import { handleError } from './http/error-handler.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createNotFoundError } from './http/request-error.ts';
import { createRouter } from './http/router.ts';
import type { Services } from './services.ts';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export async function createServer(services: Services): Promise<FastifyInstance> {
  const { allowedOrigins, trustedProxies } = services.settings;
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));
  app.addContentTypeParser('application/octet-stream', parseBinaryBody);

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
