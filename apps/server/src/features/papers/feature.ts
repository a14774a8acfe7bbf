import type { Feature } from '../../feature.ts';
import { addPaperRoutes } from './routes.ts';

export const papersFeature: Feature = { routes: [addPaperRoutes] };
