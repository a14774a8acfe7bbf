import type { ConsoleFeature } from '../../feature.ts';

export const holidaysFeature: ConsoleFeature = {};
