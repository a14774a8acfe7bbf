import type { Feature } from '../../feature.ts';
import { addSystemRoutes } from './routes.ts';

export const systemFeature: Feature = { routes: [addSystemRoutes] };
