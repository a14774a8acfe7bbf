import type { Feature } from '../../feature.ts';
import { visitMessages } from './messages.ts';
import { addOfficeVisitRoutes } from './office-routes.ts';
import { visitRetentionSweep } from './retention.ts';
import { addVisitRoutes } from './routes.ts';

export const visitsFeature: Feature = {
  routes: [addVisitRoutes, addOfficeVisitRoutes],
  sweeps: [visitRetentionSweep],
  messages: visitMessages,
};
