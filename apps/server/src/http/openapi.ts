import type { Endpoint } from '@city-gas/contract/endpoint';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, response } = endpoint;
  const isOffice = typeof access !== 'string';
  const schema: FastifySchema = { summary, tags: [isOffice ? 'office' : 'customer'] };
  if (access !== 'public') schema.security = [isOffice ? { apiKey: [] } : { sessionToken: [] }];
  if (isOffice) schema.description = `Roles: ${[...new Set([...access, 'admin'])].join(', ')}.`;
  if (params) schema.params = params;
  if (query) schema.querystring = query;
  if (typeof body === 'object') schema.body = body;
  if (typeof response === 'object') schema.response = { 200: response };
  return schema;
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'City Gas API', version: '1' },
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          apiKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
