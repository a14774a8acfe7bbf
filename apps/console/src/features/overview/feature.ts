import type { ConsoleFeature } from '../../feature.ts';

export const overviewFeature: ConsoleFeature = {};
