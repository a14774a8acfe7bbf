import type { OfficeDay } from '@city-gas/contract/features/visits';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { Region } from '@city-gas/rules/regions';
import type { VisitSlot, VisitTime } from '@city-gas/rules/visits';
import {
  checkSlotFree,
  getDefaultCapacity,
  type SlotCounts,
} from '@city-gas/rules/visits-schedule';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { getCentre, lockCentres } from '../centres/queries.ts';

/** Returns the capacity and the booking counts of a centre for each of `dates`. */
export async function listDays(
  { db, services }: OperationContext,
  region: Region,
  dates: CalendarDate[],
): Promise<OfficeDay[]> {
  const centre = await getCentre(db, region);
  const holidays = await services.holidayCache.getHolidays(db);
  const overrides = await db
    .selectFrom('capacityOverrides')
    .select(['date', 'amCapacity as am', 'pmCapacity as pm'])
    .where('region', '=', region)
    .where('date', 'in', dates)
    .execute();
  const counts = await db
    .selectFrom('slotBookings')
    .select((eb) => ['date', 'slot', eb.fn.sum<number>('visitCount').as('visitCount')])
    .where('region', '=', region)
    .where('date', 'in', dates)
    .groupBy(['date', 'slot'])
    .execute();

  return dates.map((date) => {
    const override = overrides.find((row) => row.date === date);
    const countVisits = (slot: VisitSlot) =>
      counts.find((row) => row.date === date && row.slot === slot)?.visitCount ?? 0;
    return {
      id: date,
      date,
      capacity: override ?? getDefaultCapacity(centre, date, holidays),
      booked: { am: countVisits('am'), pm: countVisits('pm') },
      isOverridden: override !== undefined,
    };
  });
}

async function getDay(
  context: OperationContext,
  region: Region,
  date: CalendarDate,
): Promise<OfficeDay> {
  const [day] = await listDays(context, region, [date]);
  if (!day) throw new Error(`listDays returned no entry for ${date}`);
  return day;
}

/** Throws unless the slot has room. It keeps that room until the transaction ends. */
export async function reserveSlot(
  context: OperationContext,
  region: Region,
  { date, slot }: VisitTime,
): Promise<void> {
  await lockCentres(context.db, [region]);
  const verdict = checkSlotFree(await getDay(context, region, date), slot);
  if (verdict.ok) return;
  throw new RequestError(verdict.reason, {
    field: verdict.reason === 'slotFull' ? 'slot' : 'date',
  });
}

/** A `capacity` of `null` restores the centre's default. Existing bookings are kept. */
export async function setDayCapacity(
  context: OperationContext,
  { region, date }: { region: Region; date: CalendarDate },
  capacity: SlotCounts | null,
): Promise<OfficeDay> {
  const { db } = context;
  const centre = await getCentre(db, region);
  await lockCentres(db, [centre.region]);
  await db
    .deleteFrom('capacityOverrides')
    .where('region', '=', region)
    .where('date', '=', date)
    .execute();
  if (capacity) {
    await db
      .insertInto('capacityOverrides')
      .values({ region, date, amCapacity: capacity.am, pmCapacity: capacity.pm })
      .execute();
  }
  return getDay(context, region, date);
}
