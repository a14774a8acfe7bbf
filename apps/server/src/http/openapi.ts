import { endpoints, errors } from '@city-gas/contract/catalog';
import type { Endpoint } from '@city-gas/contract/endpoint';
import type { EndpointKey } from '@city-gas/contract/types';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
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

const problemSchema = {
  $id: 'Problem',
  type: 'object',
  required: ['status', 'code', 'title'],
  properties: {
    status: { type: 'integer' },
    code: { type: 'string', enum: Object.keys(errors) },
    title: { type: 'string' },
    detail: { type: 'string' },
    field: { type: 'string', description: 'The request field at fault' },
    values: { type: 'object', description: 'The figures that the message refers to' },
  },
};

const problemResponse = {
  description: 'A refusal or a failure',
  content: { 'application/problem+json': { schema: { $ref: 'Problem#' } } },
};

const binaryContent = {
  content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
};

const writeHeaders = {
  type: 'object',
  properties: {
    'Idempotency-Key': {
      type: 'string',
      description: 'A retry with the same key replays the first response',
    },
  },
};

/** Adds what the router handles without a zod schema. */
const describeRoute: SwaggerTransform = (input) => {
  const { schema, url } = jsonSchemaTransform(input);
  if (schema?.hide) return { schema, url };
  const method = String(input.route.method);
  const endpoint: Endpoint | undefined = endpoints[`${method} ${url}` as EndpointKey];
  const response = { ...Object(schema?.response), default: problemResponse };
  if (endpoint?.response === 'file') response[200] = { description: 'A file', ...binaryContent };
  if (endpoint?.response === 'redirect')
    response[303] = { description: 'A redirect', type: 'null' };
  const fullSchema: FastifySchema = { ...schema, response };
  if (endpoint?.body === 'binary') fullSchema.body = binaryContent;
  if (method !== 'GET') fullSchema.headers = writeHeaders;
  return { schema: fullSchema, url };
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addSchema(problemSchema);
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
    transform: describeRoute,
    refResolver: { buildLocalReference: (schema) => schema.$id as string },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
