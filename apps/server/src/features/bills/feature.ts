import type { Feature } from '../../feature.ts';
import { addBillRoutes } from './routes.ts';

export const billsFeature: Feature = { routes: [addBillRoutes] };
