import type { Feature } from '../../feature.ts';
import { addInsightRoutes } from './routes.ts';

export const insightsFeature: Feature = { routes: [addInsightRoutes] };
