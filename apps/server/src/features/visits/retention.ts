import { addDays } from '@city-gas/rules/calendar';
import { openVisitStates } from '@city-gas/rules/visits';
import type { Sweep } from '../../feature.ts';

/** A visit can open or end a contract, and contract records are kept for five years. */
const RETENTION_DAYS = 5 * 366;

export const visitRetentionSweep: Sweep = {
  name: 'visit-retention',
  interval: 'hour',
  async run({ db, today }) {
    await db.deleteFrom('visits').where('date', '<', addDays(today, -RETENTION_DAYS)).execute();
    await db.deleteFrom('capacityOverrides').where('date', '<', today).execute();

    // A deleted account's move-in has nobody to meet, and its notes are personal data.
    await db.deleteFrom('visits').where('userId', 'is', null).where('contractId', 'is', null).execute();
    await db
      .updateTable('visits')
      .set({ note: null })
      .where('userId', 'is', null)
      .where('note', 'is not', null)
      .where('state', 'not in', openVisitStates)
      .execute();
  },
};
