import type { Feature } from '../../feature.ts';
import { addMemberRoutes } from './member-routes.ts';
import { memberJoinedMessage } from './messages.ts';
import { addLinkOfficeRoutes } from './office-routes.ts';
import { linkReportRetentionSweep } from './retention.ts';
import { addLinkRoutes } from './routes.ts';

export const linksFeature: Feature = {
  routes: [addLinkRoutes, addMemberRoutes, addLinkOfficeRoutes],
  sweeps: [linkReportRetentionSweep],
  messages: [memberJoinedMessage],
};
