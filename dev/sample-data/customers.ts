import { addDays } from '@city-gas/rules/calendar';
import { hashPassword } from '../../apps/server/src/features/accounts/passwords.ts';
import { linkContract } from '../../apps/server/src/features/links/link-contract.ts';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { buildSampleBills } from './bills.ts';
import {
  SAMPLE_PASSWORD,
  sampleAccounts,
  type SampleHousehold,
  sampleHouseholds,
} from './households.ts';
import { neighbours } from './neighbours.ts';
import { buildSampleTariffs } from './tariffs.ts';

async function loadHousehold({ db, today }: OperationContext, household: SampleHousehold) {
  const { customerNo, payerName, region, street, lastReadDaysAgo } = household;
  const lastReadOn = addDays(today, -lastReadDaysAgo);
  const meterNo = `G4-${customerNo.slice(-6)}`;
  const { id: contractId } = await db
    .insertInto('contracts')
    .values({
      customerNo,
      payerName,
      region,
      address: `전남광주통합특별시 ${street}`,
      startsOn: addDays(today, -1500),
      meterNo,
      readingStartDay: Number(addDays(lastReadOn, -7).slice(-2)),
      readingEndDay: Number(lastReadOn.slice(-2)),
      inspectionDueOn: addDays(today, 20 + lastReadDaysAgo * 5),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const bills = buildSampleBills(household, lastReadOn, buildSampleTariffs(today));
  await db
    .insertInto('bills')
    .values(bills.map((bill) => ({ ...bill, contractId, meterNo })))
    .execute();
}

export function findSampleContract({ db }: OperationContext, { customerNo }: SampleHousehold) {
  return db
    .selectFrom('contracts')
    .select(['id', 'customerNo', 'region', 'address'])
    .where('customerNo', '=', customerNo)
    .executeTakeFirstOrThrow();
}

/** Selects the link of the household's payer, if the payer has an account. */
export function selectPayerLink({ db }: OperationContext, household: SampleHousehold) {
  return db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['userId', 'contractId'])
    .where('customerNo', '=', household.customerNo)
    .where('users.name', '=', household.payerName);
}

export async function loadSampleCustomers(context: OperationContext): Promise<void> {
  for (const household of [...Object.values(sampleHouseholds), ...neighbours]) {
    await loadHousehold(context, household);
  }

  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  for (const { loginId, source, name, phone, households } of sampleAccounts) {
    const user = await context.db
      .insertInto('users')
      .values({
        loginId,
        source,
        name,
        phone,
        passwordHash: source === 'app' ? passwordHash : null,
        createdAt: context.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const household of households) {
      await linkContract(context, user.id, await findSampleContract(context, household));
    }
  }
}
