import { randomUUID } from 'node:crypto';
import { startSimulator } from './simulator.ts';

interface Push {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

const createFailure = (token: string, error: string) => ({
  status: 'error',
  message: `Could not deliver to "${token}"`,
  details: { error },
});

export async function startExpoPushSimulator() {
  const credentials = { accessToken: 'simulated-expo-token' };
  /** The accepted notifications, by ticket ID. */
  const pushes = new Map<string, Push>();
  /** Error names by push token. */
  const ticketErrors = new Map<string, string>();
  /** Error names by push token. `null` withholds the receipt. */
  const receiptErrors = new Map<string, string | null>();

  function createTicket(push: Push) {
    const error = ticketErrors.get(push.to);
    if (error) return createFailure(push.to, error);
    const id = randomUUID();
    pushes.set(id, push);
    return { status: 'ok', id };
  }

  function getReceipt(id: string) {
    const push = pushes.get(id);
    const error = push && receiptErrors.get(push.to);
    if (!push || error === null) return undefined;
    return error ? createFailure(push.to, error) : { status: 'ok' };
  }

  const simulator = await startSimulator((app) => {
    app.addHook('preHandler', async (request, reply) => {
      if (request.headers.authorization === `Bearer ${credentials.accessToken}`) return;
      await reply.status(401).send({ errors: [{ code: 'UNAUTHORIZED' }] });
    });
    app.post<{ Body: Push[] }>('/--/api/v2/push/send', ({ body }, reply) => {
      if (body.length <= 100) return { data: body.map(createTicket) };
      return reply.status(400).send({ errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] });
    });
    app.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }, reply) => {
      if (body.ids.length > 1000) {
        return reply.status(400).send({ errors: [{ code: 'PUSH_TOO_MANY_RECEIPTS' }] });
      }
      return { data: Object.fromEntries(body.ids.map((id) => [id, getReceipt(id)])) };
    });
  });

  return { ...simulator, credentials, pushes, ticketErrors, receiptErrors };
}
