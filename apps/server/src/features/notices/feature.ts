import type { Feature } from '../../feature.ts';
import { addNoticeRoutes } from './notice-routes.ts';
import { addTermsRoutes } from './terms-routes.ts';

export const noticesFeature: Feature = { routes: [addNoticeRoutes, addTermsRoutes] };
