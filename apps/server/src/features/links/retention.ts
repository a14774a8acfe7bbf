import type { Sweep } from '../../feature.ts';
import { getRetentionCutoff } from '../../retention.ts';

/** A report in the state `removed` is kept, because it blocks its user from linking again. */
export const linkReportRetentionSweep: Sweep = {
  name: 'delete-dismissed-link-reports',
  interval: 'hour',
  async run({ db, today }) {
    await db
      .deleteFrom('linkReports')
      .where('state', '=', 'dismissed')
      .where('decidedAt', '<', getRetentionCutoff('complaint', today))
      .execute();
  },
};
