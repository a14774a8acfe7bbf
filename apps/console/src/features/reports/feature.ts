import type { ConsoleFeature } from '../../feature.ts';

export const reportsFeature: ConsoleFeature = {};
