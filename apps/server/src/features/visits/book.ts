import { checkContractCovers } from '@city-gas/rules/contracts';
import type { Region } from '@city-gas/rules/regions';
import {
  checkBookingLimits,
  openVisitStates,
  type VisitTime,
  type VisitType,
} from '@city-gas/rules/visits';
import { checkAddressInRegion, checkVisitAddress } from '@city-gas/rules/visits-address';
import { checkVisitDate } from '@city-gas/rules/visits-schedule';
import { isConstraintViolation } from '../../db/connection.ts';
import type { LinkedContract } from '../../http/authenticate.ts';
import { consumeRateLimits } from '../../http/rate-limit.ts';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import { reserveSlot } from './capacity.ts';
import { announceVisit } from './messages.ts';
import type { CustomerContext } from './queries.ts';

const MAX_BOOKINGS_AND_CHANGES_PER_DAY = 30;

interface Booking extends VisitTime {
  address: string;
  note: string | null;
}

/**
 * Bounds the paid messages that one account can cause. It runs in the transaction, so only successes
 * count, and the counter's row lock serializes the account's bookings.
 */
export async function consumeBookingQuota({ db, now, userId }: CustomerContext): Promise<void> {
  const limit = {
    key: `visit:user:${userId}`,
    maxAttempts: MAX_BOOKINGS_AND_CHANGES_PER_DAY,
    windowSeconds: 86_400,
  };
  await consumeRateLimits(db, [limit], now);
}

async function listOpenTypes({ db, today, userId }: CustomerContext): Promise<VisitType[]> {
  const visits = await db
    .selectFrom('visits')
    .select('type')
    .where('userId', '=', userId)
    .where('state', 'in', openVisitStates)
    .where('date', '>=', today)
    .execute();
  return visits.map((visit) => visit.type);
}

async function insertVisit(
  context: CustomerContext,
  booking: Booking & { type: VisitType; region: Region; contractId: number | null },
): Promise<string> {
  const { db, now, today, userId } = context;
  enforceVerdict(checkVisitDate(booking.date, today), 'date');
  await reserveSlot(context, booking.region, booking);
  await consumeBookingQuota(context);
  enforceVerdict(checkBookingLimits(await listOpenTypes(context), booking.type));

  const visit = await db
    .insertInto('visits')
    .values({ ...booking, userId, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      const isDuplicate = isConstraintViolation(error, 'one_open_move_out_per_contract');
      throw isDuplicate ? new RequestError('moveOutAlreadyBooked') : error;
    });
  await announceVisit(context, visit, 'visitBooked');
  return visit.id;
}

/** Returns the ID of the new visit. */
export async function bookMoveIn(
  context: CustomerContext,
  booking: Booking & { region: Region },
): Promise<string> {
  enforceVerdict(checkAddressInRegion(booking.address, booking.region), 'address');
  return insertVisit(context, { ...booking, type: 'moveIn', contractId: null });
}

/** Returns the ID of the new visit. */
export async function bookContractVisit(
  context: CustomerContext,
  contract: LinkedContract,
  booking: Booking & { type: VisitType },
): Promise<string> {
  enforceVerdict(checkContractCovers(contract, booking.date));
  enforceVerdict(checkVisitAddress(booking, contract.address), 'address');
  return insertVisit(context, { ...booking, region: contract.region, contractId: contract.id });
}
