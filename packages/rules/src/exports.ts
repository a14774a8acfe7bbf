import type { CalendarDate } from './calendar.ts';
import type { StaffRole } from './staff.ts';

export const exportKinds = ['payments', 'readings', 'mandates', 'visits'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const exportRoles = {
  payments: 'billing',
  readings: 'billing',
  mandates: 'billing',
  visits: 'dispatch',
} as const satisfies Record<ExportKind, StaffRole>;

/** xlsx is for people: it keeps leading zeros in Excel and is in Korean. CSV is for programs. */
export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];

/** Excel opens 1,048,576 rows. The margin is for rows that arrive while the file is written. */
export const MAX_WORKSHEET_ROW_COUNT = 1_000_000;

export function getExportFileName(
  kind: ExportKind,
  { from, to, format }: { from: CalendarDate; to: CalendarDate; format: ExportFormat },
): string {
  return `${kind}_${from}_${to}.${format}`;
}
