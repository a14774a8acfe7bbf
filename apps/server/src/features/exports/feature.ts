import type { Feature } from '../../feature.ts';
import { addExportOfficeRoutes } from './office-routes.ts';

export const exportsFeature: Feature = { routes: [addExportOfficeRoutes] };
