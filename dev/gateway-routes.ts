import { idParams } from '@city-gas/contract/fields';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { DevContext } from './context.ts';

const decisionBody = z.object({ outcome: z.enum(['approve', 'refuse']) });

export function registerGatewayRoutes(app: FastifyInstance, { standIns }: DevContext): void {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  typedApp.post(
    '/dev/gateway/:id',
    { schema: { hide: true, params: idParams, body: decisionBody } },
    ({ params, body }) => {
      standIns.paymentGateway.decidePayment(params.id, body.outcome);
      return {};
    },
  );
}
