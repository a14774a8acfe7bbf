import { maskAccountNo } from '@city-gas/rules/banks';
import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { selectPayerLink } from './customers.ts';
import { sampleHouseholds } from './households.ts';

const ACCOUNT_NO = '000000000456';

/** An active mandate that is older than all of its household's bills. */
export async function loadSampleMandate(context: OperationContext): Promise<void> {
  const { db, services, today } = context;
  const household = sampleHouseholds.reading;
  const applicant = await selectPayerLink(context, household).executeTakeFirstOrThrow();
  await db
    .insertInto('autoDebits')
    .values({
      ...applicant,
      bank: '034',
      holderName: household.payerName,
      accountMasked: maskAccountNo(ACCOUNT_NO),
      accountNoEncrypted: services.cipher.encrypt(ACCOUNT_NO),
      birthDateEncrypted: services.cipher.encrypt('1961-09-23'),
      termsId: db.selectFrom('terms').select('id').where('kind', '=', 'autoDebit'),
      applicantName: household.payerName,
      applicantIp: '127.0.0.1',
      state: 'active',
      requestedAt: getSeoulInstant(addDays(today, -800), '10:05'),
      updatedAt: getSeoulInstant(addDays(today, -798), '15:30'),
    })
    .execute();
}
