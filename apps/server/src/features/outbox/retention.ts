import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';

/** Exceeds the time for which any reminder stays due: a message's row is what prevents a repeat. */
const RETENTION_DAYS = 90;

export const messageRetentionSweep: Sweep = {
  name: 'delete-old-messages',
  interval: 'hour',
  async run({ db, today }) {
    const cutoff = getSeoulInstant(addDays(today, -RETENTION_DAYS));
    await db.deleteFrom('messages').where('createdAt', '<', cutoff).execute();
  },
};
