import { randomUUID } from 'node:crypto';
import { createEmptySummary } from '../../apps/server/src/features/imports/summary.ts';
import { createOfficeClient } from '../support/factories.ts';
import { publishTerms } from '../support/notices.ts';
import { SMELL_REPORT } from '../support/reports.ts';
import type { TestServer } from '../support/test-server.ts';
import { tariffRates } from './samples/office.ts';

/** Creates one of each item that only staff manage, and returns their IDs. */
export async function seedOfficeItems(server: TestServer) {
  const admin = await createOfficeClient(server);
  const now = server.standIns.clock.now();
  const notice = await admin('POST /office/notices', { body: { title: '공지', body: '본문' } });
  const tariff = await server.db
    .insertInto('tariffs')
    .values({ ...tariffRates, effectiveOn: '2020-01-01' })
    .onConflict((conflict) => conflict.column('effectiveOn').doUpdateSet({ version: 1 }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const apiKey = await admin('POST /office/api-keys', { body: { name: 'ERP', role: 'billing' } });
  const report = await server.api('POST /reports', { body: SMELL_REPORT });
  const { setupToken } = await admin('POST /office/staff', {
    body: { loginId: randomUUID().slice(0, 18), name: '박초대', role: 'dispatch' },
  });
  const { totpKey } = await server.api('POST /office/setup/start', { body: { setupToken } });
  const incident = await server.db
    .insertInto('paymentIncidents')
    .values({ kind: 'unknownCharge', orderId: randomUUID(), expectedKrw: 0, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const importRun = await server.db
    .insertInto('imports')
    .values({
      kind: 'bills',
      actorName: 'ERP',
      isPreview: true,
      state: 'previewed',
      summary: JSON.stringify(createEmptySummary()),
      startedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    noticeId: notice.id,
    termsIds: await publishTerms(admin),
    tariffId: tariff.id,
    apiKeyId: apiKey.id,
    reportId: report.id,
    staffSetup: { setupToken, totpKey },
    incidentId: incident.id,
    importId: String(importRun.id),
  };
}
