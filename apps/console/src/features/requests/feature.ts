import type { ConsoleFeature } from '../../feature.ts';

export const requestsFeature: ConsoleFeature = {};
