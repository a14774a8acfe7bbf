import { addMinutes } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';

const IDEMPOTENCY_KEY_LIFETIME_MINUTES = 48 * 60;

export const platformRetentionSweep: Sweep = {
  name: 'delete-expired-platform-rows',
  interval: 'hour',
  async run({ db, now }) {
    await db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', addMinutes(now, -IDEMPOTENCY_KEY_LIFETIME_MINUTES))
      .execute();
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
  },
};
