import type { Feature } from '../../feature.ts';
import { paymentRefundedMessage } from './messages.ts';
import { addPayOfficeRoutes } from './office-routes.ts';
import { recheckDuePayments } from './recheck.ts';
import { reconcilePayments } from './reconcile.ts';
import { sendDueRefunds } from './refund.ts';
import { addPayRoutes } from './routes.ts';

export const payFeature: Feature = {
  routes: [addPayRoutes, addPayOfficeRoutes],
  sweeps: [
    { name: 'recheck-payments', interval: 'minute', run: recheckDuePayments },
    { name: 'send-refunds', interval: 'minute', run: sendDueRefunds },
    { name: 'reconcile-payments', interval: 'hour', run: reconcilePayments },
  ],
  messages: [paymentRefundedMessage],
};
