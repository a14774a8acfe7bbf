import type { Feature } from '../../feature.ts';
import { platformRetentionSweep } from './retention.ts';
import { addSystemRoutes } from './routes.ts';

export const systemFeature: Feature = {
  routes: [addSystemRoutes],
  sweeps: [platformRetentionSweep],
};
