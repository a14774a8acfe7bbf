import type { Feature } from '../../feature.ts';
import { safetyPageMessage } from './messages.ts';
import { addReportOfficeRoutes } from './office-routes.ts';
import { addOnCallRoutes } from './on-call.ts';
import { escalationSweep } from './paging.ts';
import { reportRetentionSweep } from './retention.ts';
import { addReportRoutes } from './routes.ts';

export const reportsFeature: Feature = {
  routes: [addReportRoutes, addReportOfficeRoutes, addOnCallRoutes],
  sweeps: [escalationSweep, reportRetentionSweep],
  messages: [safetyPageMessage],
};
