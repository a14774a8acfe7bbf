import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../../apps/server/src/ports/clock.ts';
import { startSimulator } from './simulator.ts';
import { addTossPages } from './toss-pages.ts';
import { createErrorResponse, createTossRecords, type TossResponse } from './toss-records.ts';

const seoulDateTime = z.iso
  .datetime({ local: true })
  .transform((text) => Date.parse(`${text}+09:00`));
const confirmSchema = z.strictObject({
  paymentKey: z.string(),
  orderId: z.string(),
  amount: z.int(),
});
const cancelSchema = z.strictObject({
  cancelReason: z.string().min(1).max(200),
  cancelAmount: z.int(),
});
const transactionQuerySchema = z.strictObject({
  startDate: seoulDateTime,
  endDate: seoulDateTime,
  startingAfter: z.string().optional(),
  limit: z.coerce.number().max(5000).default(100),
});

type ApiRequest = FastifyRequest<{ Params: { id: string } }>;

export async function startTossSimulator(clock: Clock = { now: () => new Date() }) {
  const credentials = { clientKey: 'test_ck_simulated', secretKey: 'test_sk_simulated' };
  const records = createTossRecords(clock);
  const responsesByIdempotencyKey = new Map<unknown, TossResponse>();

  /** Adds authentication and idempotent replay to an operation. */
  function createHandler(operation: (request: ApiRequest) => TossResponse) {
    return (request: ApiRequest, reply: FastifyReply) => {
      if (request.headers.authorization !== `Basic ${btoa(`${credentials.secretKey}:`)}`) {
        return reply.status(401).send({ code: 'UNAUTHORIZED_KEY', message: '' });
      }
      const idempotencyKey = request.headers['idempotency-key'];
      const response = responsesByIdempotencyKey.get(idempotencyKey) ?? operation(request);
      if (idempotencyKey) responsesByIdempotencyKey.set(idempotencyKey, response);
      return reply.status(response.status).send(response.body);
    };
  }

  function getOrder({ params }: ApiRequest): TossResponse {
    const payment = records.paymentsByOrderId.get(params.id);
    return payment ? { status: 200, body: payment } : createErrorResponse(404, 'NOT_FOUND_PAYMENT');
  }

  function confirmPayment({ body }: ApiRequest): TossResponse {
    return records.confirmPayment(confirmSchema.parse(body));
  }

  function cancelPayment({ params, body }: ApiRequest): TossResponse {
    return records.cancelPayment(params.id, cancelSchema.parse(body).cancelAmount);
  }

  function listTransactions({ query }: ApiRequest): TossResponse {
    const { startDate, endDate, startingAfter, limit } = transactionQuerySchema.parse(query);
    // `endDate` includes the whole of its last second.
    const matches = records.transactions.filter(
      ({ transactionAt }) =>
        transactionAt.getTime() >= startDate && transactionAt.getTime() < endDate + 1000,
    );
    const startIndex = matches.findIndex((match) => match.transactionKey === startingAfter) + 1;
    return { status: 200, body: matches.slice(startIndex, startIndex + limit) };
  }

  const simulator = await startSimulator((app) => {
    app.get('/v1/payments/orders/:id', createHandler(getOrder));
    app.post('/v1/payments/confirm', createHandler(confirmPayment));
    app.post('/v1/payments/:id/cancel', createHandler(cancelPayment));
    app.get('/v1/transactions', createHandler(listTransactions));
    addTossPages(app, (authorization) => records.authorizePayment(authorization));
  });

  return {
    ...simulator,
    credentials,
    records,
    sdkUrl: `${simulator.url}/v2/standard`,
    /** Posts the order's current state to the webhook of the server at `serverUrl`. */
    sendWebhook: (serverUrl: string, orderId: string) =>
      fetch(`${serverUrl}/toss/webhook`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          eventType: 'PAYMENT_STATUS_CHANGED',
          createdAt: new Date(),
          data: records.paymentsByOrderId.get(orderId),
        }),
      }),
  };
}
