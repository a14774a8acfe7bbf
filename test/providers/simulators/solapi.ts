import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { startSimulator } from './simulator.ts';

const AUTHORIZATION_PATTERN =
  /^HMAC-SHA256 apiKey=(.+), date=(.+), salt=(.{12,64}), signature=(.+)$/;
const MAX_CLOCK_SKEW_MS = 15 * 60_000;
/** Below the adapter's `limit`, so that lookups exercise paging. */
const MAX_PAGE_SIZE = 60;

const messageSchema = z.strictObject({
  to: z.string(),
  from: z.string(),
  text: z.string().optional(),
  type: z.enum(['SMS', 'LMS', 'ATA']).default('SMS'),
  customFields: z.record(z.string().max(30), z.string().max(100)).optional(),
  kakaoOptions: z
    .strictObject({
      pfId: z.string(),
      templateId: z.string(),
      variables: z.record(z.string().regex(/^#\{[^.]+\}$/), z.string()),
      disableSms: z.boolean().default(false),
    })
    .optional(),
});
const sendRequestSchema = z.strictObject({
  messages: z.array(messageSchema).min(1).max(10_000),
  showMessageList: z.boolean().default(false),
  allowDuplicates: z.boolean().default(false),
});
const listQuerySchema = z.strictObject({
  messageIds: z.union([z.array(z.string()), z.string().transform((id) => [id])]),
  limit: z.coerce.number().default(20),
  startKey: z.string().optional(),
});

type Message = z.infer<typeof messageSchema>;

export async function startSolapiSimulator() {
  const credentials = {
    apiKey: 'simulated-solapi-key',
    apiSecret: 'simulated-solapi-secret',
    senderPhone: '0620000100',
  };
  /** The accepted messages, by ID. */
  const messages = new Map<string, Message>();
  /** Replace these to script Solapi's status codes. 2000 is accepted, and 4000 delivered. */
  const statusCodes = {
    getIntakeCode: (_message: Message) => '2000',
    getReportCode: (_message: Message) => '4000',
  };
  const usedSignatures = new Set<string>();

  function verifyAuthorization(header = ''): boolean {
    const [, apiKey, date = '', salt, signature] = AUTHORIZATION_PATTERN.exec(header) ?? [];
    const hmac = createHmac('sha256', credentials.apiSecret).update(`${date}${salt}`);
    if (apiKey !== credentials.apiKey || signature !== hmac.digest('hex')) return false;
    if (usedSignatures.has(signature)) return false;
    usedSignatures.add(signature);
    return Math.abs(Date.now() - Date.parse(date)) <= MAX_CLOCK_SKEW_MS;
  }

  function acceptMessages(request: z.infer<typeof sendRequestSchema>) {
    const recipients = new Set<string>();
    const items = request.messages.map((message) => {
      const messageId = `M4V${randomBytes(15).toString('hex').slice(1).toUpperCase()}`;
      let statusCode = statusCodes.getIntakeCode(message);
      if (recipients.has(message.to) && !request.allowDuplicates) statusCode = '1026';
      if (message.from !== credentials.senderPhone) statusCode = '1062';
      recipients.add(message.to);
      if (statusCode === '2000') messages.set(messageId, message);
      return { messageId, statusCode, statusMessage: '', customFields: message.customFields };
    });
    // Solapi documents no order for either list.
    items.reverse();
    const acceptedItems = items.filter((item) => item.statusCode === '2000');
    return {
      groupInfo: { count: { total: items.length, registeredSuccess: acceptedItems.length } },
      failedMessageList: items.filter((item) => item.statusCode !== '2000'),
      messageList: request.showMessageList ? acceptedItems : undefined,
    };
  }

  function listMessages({ messageIds, limit, startKey }: z.infer<typeof listQuerySchema>) {
    const startIndex = startKey ? messageIds.indexOf(startKey) : 0;
    const endIndex = startIndex + Math.min(limit, MAX_PAGE_SIZE);
    const entries = messageIds.slice(startIndex, endIndex).map((id) => {
      const message = messages.get(id);
      return [id, message && { ...message, statusCode: statusCodes.getReportCode(message) }];
    });
    return {
      limit,
      nextKey: messageIds[endIndex] ?? null,
      messageList: Object.fromEntries(entries),
    };
  }

  const simulator = await startSimulator((app) => {
    app.addHook('preHandler', async (request, reply) => {
      if (verifyAuthorization(request.headers.authorization)) return;
      await reply.status(403).send({ errorCode: 'SignatureDoesNotMatch', errorMessage: '' });
    });
    app.post('/messages/v4/send-many/detail', ({ body }) =>
      acceptMessages(sendRequestSchema.parse(body)),
    );
    app.get('/messages/v4/list', ({ query }) => listMessages(listQuerySchema.parse(query)));
  });

  return { ...simulator, credentials, messages, statusCodes };
}
