import type { Sweep } from '../../feature.ts';
import { getRetentionCutoff } from '../../retention.ts';

export const reportRetentionSweep: Sweep = {
  name: 'delete-old-reports',
  interval: 'hour',
  async run({ db, today }) {
    const cutoff = getRetentionCutoff('complaint', today);
    await db
      .deleteFrom('reports')
      // Implied by the next condition, whose column has no index.
      .where('createdAt', '<', cutoff)
      .where('closedAt', '<', cutoff)
      .execute();
  },
};
