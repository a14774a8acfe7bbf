import type { Feature } from '../../feature.ts';
import { addSessionRoutes } from './session-routes.ts';

export const staffFeature: Feature = { routes: [addSessionRoutes] };
