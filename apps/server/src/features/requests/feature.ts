import type { Feature } from '../../feature.ts';
import { requestDecidedMessage } from './messages.ts';
import { addRequestOfficeRoutes } from './office-routes.ts';
import { requestRetentionSweep } from './retention.ts';
import { addRequestRoutes } from './routes.ts';

export const requestsFeature: Feature = {
  routes: [addRequestRoutes, addRequestOfficeRoutes],
  sweeps: [requestRetentionSweep],
  messages: [requestDecidedMessage],
};
