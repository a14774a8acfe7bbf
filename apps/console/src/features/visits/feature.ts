import type { ConsoleFeature } from '../../feature.ts';

export const visitsFeature: ConsoleFeature = {};
