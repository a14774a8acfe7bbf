import type { ConsoleFeature } from '../../feature.ts';

export const noticesFeature: ConsoleFeature = {};
