import type { Feature } from '../../feature.ts';
import { collectionMergeSweep } from './collections.ts';
import { addOverviewRoutes } from './routes.ts';

export const overviewFeature: Feature = {
  routes: [addOverviewRoutes],
  sweeps: [collectionMergeSweep],
};
