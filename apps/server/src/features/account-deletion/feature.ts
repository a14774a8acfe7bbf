import type { Feature } from '../../feature.ts';
import { addAccountDeletionRoutes } from './routes.ts';

export const accountDeletionFeature: Feature = { routes: [addAccountDeletionRoutes] };
