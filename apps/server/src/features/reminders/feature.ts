import type { Feature } from '../../feature.ts';
import { addDeviceRoutes } from './device-routes.ts';
import { addPreferenceRoutes } from './preference-routes.ts';

export const remindersFeature: Feature = { routes: [addPreferenceRoutes, addDeviceRoutes] };
