import type { Feature } from '../../feature.ts';
import { addHomeRoutes } from './routes.ts';

export const homeFeature: Feature = { routes: [addHomeRoutes] };
