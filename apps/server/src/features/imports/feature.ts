import type { Feature } from '../../feature.ts';
import { importHistorySweep } from './history.ts';
import { addImportOfficeRoutes } from './office-routes.ts';

export const importsFeature: Feature = {
  routes: [addImportOfficeRoutes],
  sweeps: [importHistorySweep],
};
