import type { Feature } from '../../feature.ts';
import { addApiKeyRoutes } from './api-keys.ts';
import { addAuditRoutes } from './audit-routes.ts';
import { addMemberRoutes } from './member-routes.ts';
import { staffRetentionSweep } from './retention.ts';
import { addSessionRoutes } from './session-routes.ts';
import { addSetupRoutes } from './setup-routes.ts';

export const staffFeature: Feature = {
  routes: [addSessionRoutes, addSetupRoutes, addMemberRoutes, addApiKeyRoutes, addAuditRoutes],
  sweeps: [staffRetentionSweep],
};
