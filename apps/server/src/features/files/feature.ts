import type { Feature } from '../../feature.ts';
import { expiredFilesSweep } from './delete-expired-files.ts';
import { addFileRoutes } from './routes.ts';

export const filesFeature: Feature = { routes: [addFileRoutes], sweeps: [expiredFilesSweep] };
