import { type CalendarDate, getSeoulDate } from '@city-gas/rules/calendar';
import {
  type MeterHistory,
  type PreviousReading,
  selectPreviousReading,
} from '@city-gas/rules/readings-previous';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';

type Contract = Selectable<DB['contracts']>;

/** Meter numbers are optional in imports, so only two known, different numbers are a mismatch. */
const matchMeter = (contract: Contract) =>
  sql<boolean>`(meter_no = ${contract.meterNo}) is not false`;

// A bill with no usage dates was read by the end of its month, and before it was issued.
const billReadOn = sql<CalendarDate>`coalesce(usage_ends_on, least(
  (to_date(period, 'YYYY-MM') + interval '1 month - 1 day')::date,
  (issued_at at time zone 'Asia/Seoul')::date
))`;

function getMeterStart(contract: Contract): MeterHistory['meterStart'] {
  const { meterStartReading: value, meterStartsOn, startsOn } = contract;
  // Zero with no date is the column's default, not a reading.
  if (value === 0 && meterStartsOn === null) return undefined;
  return { value, readOn: meterStartsOn ?? startsOn, source: 'meterStart' };
}

async function findBilledReading(
  db: Database,
  contract: Contract,
  before: CalendarDate,
): Promise<MeterHistory['billed']> {
  const bill = await db
    .selectFrom('bills')
    .select(['currentReading as value', 'readingMethod', billReadOn.as('readOn')])
    .where('contractId', '=', contract.id)
    .where('currentReading', 'is not', null)
    .where(matchMeter(contract))
    .where(billReadOn, '<', before)
    .orderBy('readOn', 'desc')
    .orderBy('issuedAt', 'desc')
    .limit(1)
    .$narrowType<{ value: number }>()
    .executeTakeFirst();
  if (!bill) return undefined;
  const source = bill.readingMethod === 'estimated' ? 'estimated' : 'billed';
  return { value: bill.value, readOn: bill.readOn, source };
}

async function findAcceptedReading(
  db: Database,
  contract: Contract,
  before: CalendarDate,
): Promise<MeterHistory['accepted']> {
  const reading = await db
    .selectFrom('readings')
    .select(['value', 'submittedAt', 'decidedAt'])
    .where('contractId', '=', contract.id)
    .where('state', '=', 'accepted')
    .where(matchMeter(contract))
    .where('windowStart', '<', before)
    .orderBy('windowStart', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!reading) return undefined;
  return {
    value: reading.value,
    readOn: getSeoulDate(reading.submittedAt),
    acceptedOn: getSeoulDate(reading.decidedAt ?? reading.submittedAt),
    source: 'accepted',
  };
}

/** Returns the current meter's last billed or accepted reading before `before`, or its start value. */
export async function findPreviousReading(
  db: Database,
  contract: Contract,
  before: CalendarDate,
): Promise<PreviousReading | null> {
  return selectPreviousReading({
    meterStart: getMeterStart(contract),
    billed: await findBilledReading(db, contract, before),
    accepted: await findAcceptedReading(db, contract, before),
  });
}
