import type { Feature } from '../../feature.ts';
import { readingRejectedMessage } from './messages.ts';
import { addReadingOfficeRoutes } from './office-routes.ts';
import { readingRetentionSweep } from './retention.ts';
import { addReadingRoutes } from './routes.ts';

export const readingsFeature: Feature = {
  routes: [addReadingRoutes, addReadingOfficeRoutes],
  sweeps: [readingRetentionSweep],
  messages: [readingRejectedMessage],
};
