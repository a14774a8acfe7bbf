import { randomUUID } from 'node:crypto';
import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import { postLedgerEntries } from '../../apps/server/src/features/ledger/post-entries.ts';
import { approvePayment } from '../../apps/server/src/features/pay/transitions.ts';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { findSampleContract, selectPayerLink } from './customers.ts';
import { type SampleHousehold, sampleHouseholds } from './households.ts';
import { neighbours } from './neighbours.ts';

/**
 * Every meter was last read at least 4 days ago, so no payment is dated yesterday or today. The
 * reconciliation starts with yesterday, and would not find such a payment at the stand-in gateway.
 */
const DAYS_FROM_READING_TO_RECEIPT = 2;
const APP_PAYMENT_COUNT = 4;
const OVERPAYMENT_KRW = 20_000;

const { overdue, reading, visit, dueSoon, request, current, credit } = sampleHouseholds;
const appPayers = [overdue, visit, dueSoon, request, current];
const autoDebitPayers = [reading, ...neighbours.filter((_, index) => index % 3 !== 1)];

interface Receipt {
  billId: string;
  amountKrw: number;
  receivedAt: Date;
}

/** Returns a receipt for each of the household's paid bills, newest first. */
async function buildReceipts(
  context: OperationContext,
  household: SampleHousehold,
): Promise<Receipt[]> {
  const contract = await findSampleContract(context, household);
  const paidBills = await context.db
    .selectFrom('bills')
    .select(['id', 'amountKrw', 'usageEndsOn'])
    .where('contractId', '=', contract.id)
    .orderBy('period', 'desc')
    .offset(household.unpaidBillCount)
    .$narrowType<{ usageEndsOn: string }>()
    .execute();
  return paidBills.map((bill, index) => ({
    billId: bill.id,
    amountKrw: bill.amountKrw + (household === credit && index === 0 ? OVERPAYMENT_KRW : 0),
    receivedAt: getSeoulInstant(addDays(bill.usageEndsOn, DAYS_FROM_READING_TO_RECEIPT), '11:20'),
  }));
}

async function payInApp(
  context: OperationContext,
  household: SampleHousehold,
  receipts: Receipt[],
) {
  const { db, services } = context;
  const payer = await selectPayerLink(context, household).executeTakeFirstOrThrow();
  for (const { billId, amountKrw, receivedAt } of receipts.toReversed()) {
    const paymentId = randomUUID();
    await db
      .insertInto('payments')
      .values({
        ...payer,
        id: paymentId,
        method: 'card',
        issuer: 'gwangju',
        amountKrw,
        url: `${services.settings.publicUrl}/dev/gateway/${paymentId}`,
        createdAt: receivedAt,
      })
      .execute();
    await db.insertInto('paymentBills').values({ paymentId, billId, amountKrw }).execute();
    const charge = { paymentId, gatewayTxId: `T-${billId}`, amountKrw, refundedKrw: 0 };
    await approvePayment(db, charge, receivedAt);
  }
}

export async function loadSampleReceipts(context: OperationContext): Promise<void> {
  for (const household of [...Object.values(sampleHouseholds), ...neighbours]) {
    const receipts = await buildReceipts(context, household);
    if (appPayers.includes(household)) {
      await payInApp(context, household, receipts.splice(0, APP_PAYMENT_COUNT));
    }
    const kind = autoDebitPayers.includes(household) ? 'autoDebit' : 'bankCounter';
    await postLedgerEntries(
      context.db,
      receipts.map((receipt) => ({ ...receipt, kind, reference: `R-${receipt.billId}` })),
    );
  }
  // Otherwise the app would open an old receipt at the first sign-in.
  await context.db.updateTable('payments').set({ hasUnseenResult: false }).execute();
}
