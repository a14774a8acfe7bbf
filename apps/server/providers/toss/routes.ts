import { randomBytes } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createNotFoundError } from '../../src/http/request-error.ts';
import { renderCheckoutPage } from './checkout-page.ts';
import type { TossOptions } from './options.ts';
import { parseOrderToken } from './order-token.ts';

interface TossRouteOptions {
  toss: TossOptions;
  /** Called when a webhook claims that a payment changed. The claim itself is never trusted. */
  onPaymentHint: (paymentId: string) => Promise<unknown>;
}

const paymentEventSchema = z.object({ data: z.object({ orderId: z.uuid() }) });

/** The checkout page, the URL to which Toss sends an authorized browser, and the webhook. */
export const tossRoutes: FastifyPluginAsyncZod<TossRouteOptions> = async (
  app,
  { toss, onPaymentHint },
) => {
  const checkoutQuery = z.object({ order: z.string().max(4000) });
  const successQuery = z.object({
    next: z
      .string()
      .max(1000)
      .refine((url) => URL.parse(url)?.origin === toss.publicUrl),
    paymentKey: z.string().max(200),
  });

  app.get(
    '/toss/checkout',
    { schema: { hide: true, querystring: checkoutQuery } },
    (request, reply) => {
      const order = parseOrderToken(request.query.order, toss.secretKey);
      if (!order) throw createNotFoundError();
      const nonce = randomBytes(16).toString('base64');
      // The SDK loads further scripts and the issuers' frames, so the policy cannot list hosts.
      const policy = `script-src 'nonce-${nonce}' 'strict-dynamic'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'`;
      return reply
        .type('text/html; charset=utf-8')
        .headers({ 'content-security-policy': policy, 'cache-control': 'no-store' })
        .send(renderCheckoutPage(order, toss, nonce));
    },
  );

  app.get(
    '/toss/success',
    { schema: { hide: true, querystring: successQuery } },
    (request, reply) => {
      const returnUrl = new URL(request.query.next);
      returnUrl.searchParams.set('gatewayTxId', request.query.paymentKey);
      return reply.redirect(returnUrl.href, 303);
    },
  );

  app.post('/toss/webhook', { schema: { hide: true } }, async (request) => {
    // Other events and other systems' orders get a 200 too, or Toss would resend them for days.
    const event = paymentEventSchema.safeParse(request.body);
    if (event.success) await onPaymentHint(event.data.data.orderId);
    return {};
  });
};
