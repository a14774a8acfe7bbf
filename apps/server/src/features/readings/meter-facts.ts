import type { MeterStatus } from '@city-gas/contract/features/readings';
import { getPeriod, type Period } from '@city-gas/rules/calendar';
import { getContractWindow } from '@city-gas/rules/reading-window';
import { checkSubmissionWindow } from '@city-gas/rules/readings';
import { getUsualUsageM3 } from '@city-gas/rules/readings-value';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { findPreviousReading } from './previous-reading.ts';
import { selectReadings, serializeReading } from './queries.ts';

const COMPARED_BILL_COUNT = 24;

interface MeterFacts extends Omit<MeterStatus, 'refusal'> {
  submissionWindow: ReturnType<typeof checkSubmissionWindow>;
}

export async function findUsualUsageM3(db: Database, contractId: number, period: Period) {
  const bills = await db
    .selectFrom('bills')
    .select((eb) => ['period', eb.cast<number>('usageM3', 'float8').as('usageM3')])
    .where('contractId', '=', contractId)
    .orderBy('period', 'desc')
    .limit(COMPARED_BILL_COUNT)
    .execute();
  return getUsualUsageM3(bills, period);
}

/** Loads all that a reading for the current or next window is judged against. */
export async function loadMeterFacts(
  { db, today }: OperationContext,
  contractId: number,
): Promise<MeterFacts> {
  const contract = await db
    .selectFrom('contracts')
    .selectAll()
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  const { endsOn, meterNo } = contract;
  const window = getContractWindow(contract, today);
  const windowStart = window?.start ?? today;
  const row = await selectReadings(db)
    .where('contractId', '=', contractId)
    .where('windowStart', '=', windowStart)
    .executeTakeFirst();
  return {
    meterNo,
    window,
    submissionWindow: checkSubmissionWindow(
      { endsOn, window, readingState: row?.state ?? null },
      today,
    ),
    previous: await findPreviousReading(db, contract, windowStart),
    usualUsageM3: await findUsualUsageM3(db, contractId, getPeriod(windowStart)),
    reading: row ? serializeReading(row) : null,
  };
}
