import { getSeoulDate } from '@city-gas/rules/calendar';
import type { DevContext } from '../context.ts';
import { submitSampleActivity } from './activity.ts';
import { sampleCentres } from './centres.ts';
import { loadSampleCustomers } from './customers.ts';
import { SAMPLE_PASSWORD, sampleAccounts } from './households.ts';
import { loadSampleLinkReport } from './link-report.ts';
import { loadSampleMandate } from './mandate.ts';
import { loadSampleNotices, loadSampleTerms } from './notices.ts';
import { loadSampleReceipts } from './receipts.ts';
import { loadSampleOnCallList, loadSampleSmellReport } from './reports.ts';
import { loadSampleRequest } from './requests.ts';
import { loadSampleStaff } from './staff.ts';
import { loadSampleTariffs } from './tariffs.ts';
import { loadSampleVisits } from './visits.ts';

/** Loads the sample data if the database has no accounts yet. The server must be listening. */
export async function loadSampleData({ services, standIns }: DevContext): Promise<void> {
  // The stand-in website keeps its accounts in memory, so they are added at every start.
  for (const { source, loginId, name, phone } of sampleAccounts) {
    if (source === 'website')
      standIns.authService.addAccount({ loginId, name, phone, password: SAMPLE_PASSWORD });
  }

  const { db } = services;
  const existingAccount = await db
    .selectFrom('users')
    .select('id')
    .unionAll(db.selectFrom('staff').select('id'))
    .limit(1)
    .executeTakeFirst();
  if (existingAccount) return;

  const now = services.clock.now();
  const context = { services, db, now, today: getSeoulDate(now) };
  await db.transaction().execute(async (transaction) => {
    await transaction.insertInto('centres').values(sampleCentres).execute();
    await loadSampleStaff({ ...services, db: transaction });
    for (const loadSample of [
      loadSampleTerms,
      loadSampleNotices,
      loadSampleOnCallList,
      loadSampleTariffs,
      loadSampleCustomers,
      loadSampleReceipts,
      loadSampleMandate,
      loadSampleLinkReport,
      loadSampleSmellReport,
      loadSampleVisits,
      loadSampleRequest,
    ]) {
      await loadSample({ ...context, db: transaction });
    }
  });
  await submitSampleActivity(context);
}
