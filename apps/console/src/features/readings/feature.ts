import type { ConsoleFeature } from '../../feature.ts';

export const readingsFeature: ConsoleFeature = {};
