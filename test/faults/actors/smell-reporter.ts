import { allowRefusal, createUnreliableClient } from '../client.ts';
import type { RunContext } from '../context.ts';
import { generateSerial } from '../households.ts';

/** The safety desk never acknowledges a report with this detail, so it must be escalated. */
export const UNATTENDED_DETAIL = 'Unattended';

export async function reportSmell(context: RunContext): Promise<void> {
  const { journal, random } = context;
  const serial = generateSerial();
  // Reports are rate-limited by the caller's address, which the trusted proxy passes on.
  const headers = { 'x-forwarded-for': `192.0.2.${random.drawInteger(1, 254)}` };
  const body = {
    kind: 'gasSmell',
    location: `온누리로 ${serial}`,
    detail: random.drawBoolean(0.2) ? UNATTENDED_DETAIL : null,
    contactPhone: `0100${serial}`,
  } as const;
  const request = createUnreliableClient(context, { headers })('POST /reports', { body });
  const report = await allowRefusal(request, 'reportLimitReached');
  if (report) journal.reportIds.set(body.location, report.id);
}
