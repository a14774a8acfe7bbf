import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';

/** At least the three years for which complaint records must be kept. */
const RETENTION_DAYS = 3 * 366;

/** A report in the state `removed` is kept, because it blocks its user from linking again. */
export const linkReportRetentionSweep: Sweep = {
  name: 'delete-dismissed-link-reports',
  interval: 'hour',
  async run({ db, today }) {
    await db
      .deleteFrom('linkReports')
      .where('state', '=', 'dismissed')
      .where('decidedAt', '<', getSeoulInstant(addDays(today, -RETENTION_DAYS)))
      .execute();
  },
};
