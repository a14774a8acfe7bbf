import type { ConsoleFeature } from '../../feature.ts';

export const staffFeature: ConsoleFeature = {};
