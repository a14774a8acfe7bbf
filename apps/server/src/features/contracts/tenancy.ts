import type { CalendarDate } from '@city-gas/rules/calendar';
import { normalizeName } from '@city-gas/rules/identifiers';
import type { Region } from '@city-gas/rules/regions';
import { type Database, isConstraintViolation } from '../../db/connection.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';

export interface NewContract {
  customerNo: string;
  payerName: string;
  address: string;
  region: Region;
  startsOn: CalendarDate;
  /** The meter's value at the handover. */
  meterStartReading: number;
  /** Defaults to the meter of the number's previous contract. */
  meterNo?: string | null;
}

/**
 * Sets the last day of a contract. An earlier end that is already recorded is kept. `db` must be a
 * transaction.
 */
export async function endContract(
  db: Database,
  contractId: number,
  endsOn: CalendarDate,
): Promise<void> {
  const contract = await db
    .selectFrom('contracts')
    .select(['startsOn', 'endsOn'])
    .where('id', '=', contractId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (endsOn < contract.startsOn) throw new RequestError('contractEndsBeforeStart');
  if (contract.endsOn !== null && contract.endsOn <= endsOn) return;
  await db.updateTable('contracts').set({ endsOn }).where('id', '=', contractId).execute();
}

/**
 * Opens a contract, which inherits the meter and the schedule of the number's previous contract. If
 * the same payer already has a contract that runs past `startsOn`, that one is returned. `db` must
 * be a transaction.
 *
 * A previous contract that is still open is refused unless `shouldEndPrevious` is set, because a
 * mistyped number would otherwise end a stranger's contract.
 */
export async function openContract(
  db: Database,
  contract: NewContract,
  { shouldEndPrevious = false } = {},
): Promise<{ id: number; customerNo: string }> {
  const { customerNo, startsOn } = contract;
  const overlapError = new RequestError('contractOverlaps', { field: 'customerNo' });
  const previous = await db
    .selectFrom('contracts')
    .selectAll()
    .where('customerNo', '=', customerNo)
    .where('startsOn', '<=', startsOn)
    .orderBy('startsOn', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();

  if (previous && (previous.endsOn === null || previous.endsOn > startsOn)) {
    const isSamePayer = normalizeName(previous.payerName) === normalizeName(contract.payerName);
    if (isSamePayer) return { id: previous.id, customerNo };
    if (!shouldEndPrevious) throw overlapError;
    await endContract(db, previous.id, startsOn);
  }

  return db
    .insertInto('contracts')
    .values({
      ...contract,
      meterNo: contract.meterNo ?? previous?.meterNo,
      meterStartsOn: startsOn,
      readingStartDay: previous?.readingStartDay,
      readingEndDay: previous?.readingEndDay,
      inspectionDueOn: previous?.inspectionDueOn,
    })
    .onConflict((conflict) => conflict.columns(['customerNo', 'startsOn']).doNothing())
    .returning(['id', 'customerNo'])
    .executeTakeFirstOrThrow(() => overlapError)
    .catch((error: unknown) => {
      throw isConstraintViolation(error, 'contracts_do_not_overlap') ? overlapError : error;
    });
}
