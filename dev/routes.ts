import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { DevContext } from './context.ts';
import { registerGatewayRoutes } from './gateway-routes.ts';

export async function registerDevRoutes(app: FastifyInstance, context: DevContext): Promise<void> {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  typedApp.get(
    '/dev/messages',
    { schema: { hide: true, querystring: z.object({ to: z.string().optional() }) } },
    ({ query }) => ({
      items: context.inbox.filter((message) => !query.to || message.to === query.to),
    }),
  );
  registerGatewayRoutes(app, context);
}
