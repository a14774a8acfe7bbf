import type { Feature } from '../../feature.ts';
import { addTariffRoutes } from './routes.ts';

export const tariffsFeature: Feature = { routes: [addTariffRoutes] };
