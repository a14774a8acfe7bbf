import { getOverdueCutoff } from '@city-gas/rules/bills';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { OperationContext } from '../../http/route-context.ts';

export async function loadOverdueCutoff({
  services,
  db,
  today,
}: OperationContext): Promise<CalendarDate> {
  return getOverdueCutoff(today, await services.holidayCache.getHolidays(db));
}
