import type { Feature } from '../../feature.ts';
import { addMovingRoutes } from './routes.ts';

export const movingFeature: Feature = { routes: [addMovingRoutes] };
