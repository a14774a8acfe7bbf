import type { Feature } from '../../feature.ts';
import { addCustomerRoutes } from './routes.ts';

export const customersFeature: Feature = { routes: [addCustomerRoutes] };
