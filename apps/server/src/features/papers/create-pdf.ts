import { formatFullDate, formatPhone } from '@city-gas/rules/format';
import type { Language } from '@city-gas/rules/languages';
import { Piscina } from 'piscina';
import { consumeRateLimits } from '../../http/rate-limit.ts';
import { throwServiceUnavailable } from '../../http/request-error.ts';
import type { FileResult, OperationContext } from '../../http/route-context.ts';
import type { Paper, PaperContent } from './paper.ts';
import { paperTexts } from './texts.ts';

export const paperRateLimit = { maxAttempts: 30, windowSeconds: 600 };

// Font shaping is synchronous, and would block the event loop for the whole of a render.
const renderPool = new Piscina<Paper, Uint8Array>({
  filename: new URL('./render-thread.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  // V8 sometimes aborts the process when a thread that has stripped types ends.
  idleTimeout: Infinity,
  maxQueue: 50,
  // Without a limit, V8 lets hundreds of megabytes of parsed fonts wait for collection.
  resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 24 },
});

export type PaperContext = OperationContext & { userId: string; query: { language: Language } };

/** Throws `rateLimited` above the user's limit, and `serviceUnavailable` if the queue is full. */
export async function createPdf(context: PaperContext, content: PaperContent): Promise<FileResult> {
  const { services, db, now, today, userId } = context;
  await consumeRateLimits(db, [{ key: `paper:user:${userId}`, ...paperRateLimit }], now);

  const { language } = context.query;
  const { name, callCentrePhone } = services.settings.supplier;
  const texts = paperTexts[language];
  const supplierName = name[language];
  const issueDate = formatFullDate(today, language);
  const footer = [
    supplierName,
    `${texts.callCentre} ${formatPhone(callCentrePhone)}`,
    `${texts.issuedOn} ${issueDate}`,
  ].join('  ·  ');
  const bytes = await renderPool
    .run({ ...content, language, supplierName, issueDate, footer, createdAt: now })
    .catch(throwServiceUnavailable);
  return {
    fileName: `${content.title}.pdf`,
    contentType: 'application/pdf',
    content: Buffer.from(bytes),
  };
}
