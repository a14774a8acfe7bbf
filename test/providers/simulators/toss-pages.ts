import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Authorization, TossPayment } from './toss-records.ts';

// The fields that @tosspayments/tosspayments-sdk declares for `requestPayment`.
const paymentRequestSchema = z.strictObject({
  method: z.enum(['CARD', 'TRANSFER']),
  amount: z.strictObject({ currency: z.literal('KRW'), value: z.int().min(100) }),
  orderId: z.string().regex(/^[\w=-]{6,64}$/),
  orderName: z.string().min(1).max(100),
  successUrl: z.url(),
  failUrl: z.url(),
  card: z
    .strictObject({
      flowMode: z.enum(['DIRECT', 'DEFAULT']),
      cardCompany: z.string(),
      appScheme: z.string().optional(),
    })
    .optional(),
});

interface PageRoute {
  Querystring: { request: string };
}

const parsePaymentRequest = (json: string) => paymentRequestSchema.parse(JSON.parse(json));

function appendQuery(url: string, parameters: Record<string, string>): string {
  return `${url}${url.includes('?') ? '&' : '?'}${new URLSearchParams(parameters)}`;
}

/** Adds the browser SDK, and the page on which a customer authorizes or cancels a payment. */
export function addTossPages(
  app: FastifyInstance,
  authorizePayment: (authorization: Authorization) => TossPayment,
): void {
  app.get('/v2/standard', (_request, reply) =>
    reply.type('text/javascript').send(`
      window.TossPayments = () => ({
        payment: () => ({
          async requestPayment(request) {
            const query = new URLSearchParams({ request: JSON.stringify(request) });
            location.assign('${app.listeningOrigin}/window?' + query);
          },
        }),
      });`),
  );

  app.get<PageRoute>('/window', ({ query }, reply) => {
    const { method, amount, card } = parsePaymentRequest(query.request);
    const search = new URLSearchParams(query).toString();
    return reply.type('text/html').send(`<!doctype html><title>Toss simulator</title>
      <h1>${method} ${card?.cardCompany ?? ''} ${amount.value} KRW</h1>
      <a href="/window/authorize?${search}">Authorize</a> <a href="/window/cancel?${search}">Cancel</a>`);
  });

  app.get<PageRoute>('/window/authorize', ({ query }, reply) => {
    const { orderId, amount, card, successUrl } = parsePaymentRequest(query.request);
    const { paymentKey } = authorizePayment({
      orderId,
      amount: amount.value,
      issuerCode: card?.cardCompany,
    });
    return reply.redirect(
      appendQuery(successUrl, { orderId, paymentKey, amount: String(amount.value) }),
    );
  });

  app.get<PageRoute>('/window/cancel', ({ query }, reply) => {
    const { failUrl } = parsePaymentRequest(query.request);
    return reply.redirect(appendQuery(failUrl, { code: 'PAY_PROCESS_CANCELED', message: '' }));
  });
}
