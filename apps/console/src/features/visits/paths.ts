import type { CalendarDate } from '@city-gas/rules/calendar';
import type { Region } from '@city-gas/rules/regions';

/** Returns the path of the visit list with `filter` applied, in react-admin's URL format. */
export function buildVisitsPath(filter: { date: CalendarDate; region?: Region }): string {
  return `/visits?filter=${encodeURIComponent(JSON.stringify(filter))}`;
}
