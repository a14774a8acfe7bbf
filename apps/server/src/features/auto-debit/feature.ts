import type { Feature, Sweep } from '../../feature.ts';
import { getRetentionCutoff } from '../../retention.ts';
import { endedContractMandateSweep } from './ended-contracts.ts';
import {
  autoDebitActivatedMessage,
  autoDebitRejectedMessage,
  debitBouncedMessage,
} from './messages.ts';
import { addAutoDebitOfficeRoutes } from './office-routes.ts';
import { addAutoDebitRoutes } from './routes.ts';

const deleteEndedMandates: Sweep = {
  name: 'delete-ended-mandates',
  interval: 'hour',
  async run({ db, today }) {
    await db
      .deleteFrom('autoDebits')
      .where('state', 'in', ['rejected', 'cancelled'])
      .where('updatedAt', '<', getRetentionCutoff('contract', today))
      .execute();
  },
};

export const autoDebitFeature: Feature = {
  routes: [addAutoDebitRoutes, addAutoDebitOfficeRoutes],
  sweeps: [endedContractMandateSweep, deleteEndedMandates],
  messages: [autoDebitActivatedMessage, autoDebitRejectedMessage, debitBouncedMessage],
};
