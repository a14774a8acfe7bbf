import { getSeoulDate } from '@city-gas/rules/calendar';
import { openVisitStates } from '@city-gas/rules/visits';
import type { Sweep } from '../../feature.ts';
import { getRetentionCutoff } from '../../retention.ts';
import { cancelVisit } from './change.ts';

export const visitRetentionSweep: Sweep = {
  name: 'visit-retention',
  interval: 'hour',
  async run({ db, today }) {
    // A visit can open or end a contract, so it is a contract record.
    const cutoffDate = getSeoulDate(getRetentionCutoff('contract', today));
    await db.deleteFrom('visits').where('date', '<', cutoffDate).execute();
    await db.deleteFrom('capacityOverrides').where('date', '<', today).execute();

    // A deleted account's move-in has nobody to meet, and its notes are personal data.
    await db
      .deleteFrom('visits')
      .where('userId', 'is', null)
      .where('contractId', 'is', null)
      // A confirmed one whose date has come may have taken place, so staff must close it.
      .where((eb) => eb('state', '<>', 'confirmed').or('date', '>', today))
      .execute();
    await db
      .updateTable('visits')
      .set({ note: null })
      .where('userId', 'is', null)
      .where('note', 'is not', null)
      .where('state', 'not in', openVisitStates)
      .execute();
  },
};

/**
 * Cancels visits that fall after the end of their contract, however it was ended. Such a visit would
 * send a technician to the next tenant, perhaps to stop their supply.
 */
export const endedContractSweep: Sweep = {
  name: 'visits-of-ended-contracts',
  // It reads every open visit.
  interval: 'hour',
  run: (context) =>
    context.db.transaction().execute(async (db) => {
      const visits = await db
        .selectFrom('visits')
        .innerJoin('contracts', 'contracts.id', 'visits.contractId')
        .selectAll('visits')
        .where('state', 'in', openVisitStates)
        .whereRef('date', '>', 'contracts.endsOn')
        .forUpdate('visits')
        .skipLocked()
        .execute();
      for (const visit of visits) await cancelVisit({ ...context, db }, visit);
    }),
};
