import { readFile } from 'node:fs/promises';
import { idParams } from '@city-gas/contract/fields';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createNotFoundError } from '../apps/server/src/http/request-error.ts';
import type { DevContext } from './context.ts';
import { getReturnUrl, renderGatewayPage, renderMissingSessionPage } from './gateway-page.ts';

const decisionBody = z.object({
  outcome: z.enum(['approve', 'refuse']),
  callback: z.boolean().default(true),
});

// Served as files because the server's Content-Security-Policy forbids inline scripts.
const assetTypes = { 'gateway-page.css': 'text/css', 'gateway-buttons.js': 'text/javascript' };

export function registerGatewayRoutes(app: FastifyInstance, { standIns }: DevContext): void {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  const gateway = standIns.paymentGateway;

  for (const [fileName, contentType] of Object.entries(assetTypes)) {
    app.get(`/dev/${fileName}`, { schema: { hide: true } }, async (_, reply) =>
      reply.type(contentType).send(await readFile(new URL(fileName, import.meta.url))),
    );
  }

  typedApp.get(
    '/dev/gateway/:id',
    { schema: { hide: true, params: idParams } },
    ({ params }, reply) => {
      const session = gateway.sessions.get(params.id);
      return reply
        .status(session ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(session ? renderGatewayPage(session) : renderMissingSessionPage());
    },
  );

  typedApp.post(
    '/dev/gateway/:id',
    { schema: { hide: true, params: idParams, body: decisionBody } },
    async ({ params, body }) => {
      const session = gateway.sessions.get(params.id);
      if (!session) throw createNotFoundError();
      gateway.decidePayment(params.id, body.outcome);
      const { paymentId, gatewayTxId } = session.transaction;
      const status = session.result.status === 'approved' ? 'approved' : 'failed';
      const callback = { paymentId, status, gatewayTxId };
      if (body.callback)
        await app.inject({ method: 'POST', url: '/payments/callback', body: callback });
      return { ...callback, returnUrl: getReturnUrl(session) };
    },
  );
}
