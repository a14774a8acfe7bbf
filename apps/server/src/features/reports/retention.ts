import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';

/** At least the three years for which complaint records must be kept. */
const RETENTION_DAYS = 3 * 366;

export const reportRetentionSweep: Sweep = {
  name: 'delete-old-reports',
  interval: 'hour',
  async run({ db, today }) {
    const cutoff = getSeoulInstant(addDays(today, -RETENTION_DAYS));
    await db
      .deleteFrom('reports')
      .where('createdAt', '<', cutoff)
      .where('closedAt', '<', cutoff)
      .execute();
  },
};
