import { sql } from 'kysely';
import type { Sweep } from '../../feature.ts';

export const staffRetentionSweep: Sweep = {
  name: 'staff-retention',
  interval: 'hour',
  async run({ db, now }) {
    await db.deleteFrom('staffSessions').where('expiresAt', '<=', now).execute();
    // The table's trigger rejects a deletion that is early by the database's clock.
    await db
      .deleteFrom('auditLog')
      .where('occurredAt', '<', sql<Date>`least(${now}, now()) - interval '2 years'`)
      .execute();
  },
};
