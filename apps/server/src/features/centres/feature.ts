import type { Feature } from '../../feature.ts';
import { addCentreRoutes } from './routes.ts';

export const centresFeature: Feature = { routes: [addCentreRoutes] };
