import { addMonths } from '@city-gas/rules/calendar';
import { FIRST_ON_CALL, SECOND_ON_CALL } from '../support/reports.ts';
import { createCentre } from '../support/visits.ts';
import type { RunContext, RunSize } from './context.ts';
import { generateHousehold } from './households.ts';
import { buildContractRow, CURRENT_PERIOD, generateBillRow, importRows } from './imports.ts';

const PAYMENTS_PER_HOUSEHOLD = 25;
const BILLS_PER_HOUSEHOLD = 36;
/** Sized so that the bookings of a run fill most of the bookable slots. */
const PAYMENTS_PER_UNIT_OF_SLOT_CAPACITY = 400;

/** Creates enough contracts, unpaid bills and visit slots for a run of `size`. */
export async function loadInitialData(context: RunContext, size: RunSize): Promise<void> {
  const { paymentCount, concurrency } = size;
  const { cluster, office, households, random } = context;
  const capacity = Math.ceil(paymentCount / PAYMENTS_PER_UNIT_OF_SLOT_CAPACITY);
  await createCentre(cluster, { amCapacity: capacity, pmCapacity: capacity });
  await office('PUT /office/on-call', { body: { items: [FIRST_ON_CALL, SECOND_ON_CALL] } });

  const householdCount = Math.max(paymentCount / PAYMENTS_PER_HOUSEHOLD, 3 * concurrency);
  households.push(...Array.from({ length: householdCount }, () => generateHousehold()));
  const contractRows = households.map((household) => buildContractRow(household));
  const billRows = households.flatMap((household) =>
    Array.from({ length: BILLS_PER_HOUSEHOLD }, (_, index) =>
      generateBillRow(random, household, addMonths(CURRENT_PERIOD, -index)),
    ),
  );
  await importRows(context, 'contracts', contractRows);
  await importRows(context, 'bills', billRows);
}
