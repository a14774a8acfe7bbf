import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { Feature, Sweep } from '../../feature.ts';
import { endedContractMandateSweep } from './ended-contracts.ts';
import {
  autoDebitActivatedMessage,
  autoDebitRejectedMessage,
  debitBouncedMessage,
} from './messages.ts';
import { addAutoDebitOfficeRoutes } from './office-routes.ts';
import { addAutoDebitRoutes } from './routes.ts';

/** Five years with two leap days, the legal retention period of payment and contract records. */
const RETENTION_DAYS = 5 * 365 + 2;

const deleteEndedMandates: Sweep = {
  name: 'delete-ended-mandates',
  interval: 'hour',
  async run({ db, today }) {
    await db
      .deleteFrom('autoDebits')
      .where('state', 'in', ['rejected', 'cancelled'])
      .where('updatedAt', '<', getSeoulInstant(addDays(today, -RETENTION_DAYS)))
      .execute();
  },
};

export const autoDebitFeature: Feature = {
  routes: [addAutoDebitRoutes, addAutoDebitOfficeRoutes],
  sweeps: [endedContractMandateSweep, deleteEndedMandates],
  messages: [autoDebitActivatedMessage, autoDebitRejectedMessage, debitBouncedMessage],
};
