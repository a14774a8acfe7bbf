import type { Feature } from '../../feature.ts';
import { addHolidayRoutes } from './routes.ts';

export const holidaysFeature: Feature = { routes: [addHolidayRoutes] };
