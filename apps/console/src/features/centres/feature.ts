import type { ConsoleFeature } from '../../feature.ts';

export const centresFeature: ConsoleFeature = {};
