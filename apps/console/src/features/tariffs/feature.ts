import type { ConsoleFeature } from '../../feature.ts';

export const tariffsFeature: ConsoleFeature = {};
