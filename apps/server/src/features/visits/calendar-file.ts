import type { Visit } from '@city-gas/contract/features/visits';
import { getSeoulInstant } from '@city-gas/rules/calendar';
import { formatPhone } from '@city-gas/rules/format';
import type { Language, Localized } from '@city-gas/rules/languages';
import { visitSlotHours, visitTypeNames } from '@city-gas/rules/visits';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import type { FileResult, OperationContext } from '../../http/route-context.ts';
import { formatTechnician } from './messages.ts';

const technicianLabel: Localized = { ko: '방문 기사', en: 'Technician' };
const centreLabel: Localized = { ko: '고객센터', en: 'Service centre' };

/** The note is omitted: it can hold a door code, and calendars are often shared. */
export function createCalendarFile(
  { services, now }: OperationContext,
  visit: Visit,
  language: Language,
): FileResult {
  const supplierName = services.settings.supplier.name;
  const hours = visitSlotHours[visit.slot];
  const calendar = createCalendar({
    prodId: { company: supplierName.en, product: 'Visits', language },
  });
  calendar.createEvent({
    // The same ID with a higher sequence replaces an event that was added before a change.
    id: visit.id,
    sequence: visit.version,
    stamp: now,
    start: getSeoulInstant(visit.date, hours.start),
    end: getSeoulInstant(visit.date, hours.end),
    status: ICalEventStatus.CONFIRMED,
    summary: `[${supplierName[language]}] ${visitTypeNames[visit.type][language]}`,
    location: visit.address,
    description: [
      `${technicianLabel[language]}: ${formatTechnician(visit.technician, language)}`,
      `${centreLabel[language]}: ${formatPhone(visit.centre.phone)}`,
    ].join('\n'),
  });
  return {
    fileName: `visit-${visit.date}.ics`,
    contentType: 'text/calendar; charset=utf-8',
    content: Buffer.from(calendar.toString()),
  };
}
