import type { Feature } from '../../feature.ts';
import { addContractOfficeRoutes } from './office-routes.ts';

export const contractsFeature: Feature = { routes: [addContractOfficeRoutes] };
