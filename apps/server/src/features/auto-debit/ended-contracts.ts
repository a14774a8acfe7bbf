import { liveAutoDebitStates } from '@city-gas/rules/auto-debit';
import { addDays } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';
import { endMandate } from './end-mandate.ts';

/** Long enough for the final bill to be issued and debited. */
const FINAL_BILL_DAYS = 90;

/** An import can end a contract with no move-out visit, which would have ended its mandate. */
export const endedContractMandateSweep: Sweep = {
  name: 'mandates-of-ended-contracts',
  interval: 'hour',
  async run(context) {
    const mandates = await context.db
      .selectFrom('autoDebits')
      .innerJoin('contracts', 'contracts.id', 'autoDebits.contractId')
      .select('contractId')
      .where('state', 'in', liveAutoDebitStates)
      .where('endsOn', '<', addDays(context.today, -FINAL_BILL_DAYS))
      .execute();
    for (const { contractId } of mandates) {
      await context.db.transaction().execute((db) => endMandate({ ...context, db }, contractId));
    }
  },
};
