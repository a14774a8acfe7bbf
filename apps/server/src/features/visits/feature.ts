import type { Feature } from '../../feature.ts';
import { visitMessages } from './messages.ts';
import { addVisitOfficeRoutes } from './office-routes.ts';
import { addVisitRoutes } from './routes.ts';
import { endedContractSweep, visitRetentionSweep } from './sweeps.ts';

export const visitsFeature: Feature = {
  routes: [addVisitRoutes, addVisitOfficeRoutes],
  sweeps: [endedContractSweep, visitRetentionSweep],
  messages: visitMessages,
};
