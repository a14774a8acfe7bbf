import type { ConsoleFeature } from '../../feature.ts';

export const payFeature: ConsoleFeature = {};
