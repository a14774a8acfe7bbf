import type { Feature } from '../../feature.ts';
import { memberJoinedMessage } from './messages.ts';
import { addLinkRoutes } from './routes.ts';

export const linksFeature: Feature = { routes: [addLinkRoutes], messages: [memberJoinedMessage] };
