import type { ConsoleFeature } from '../../feature.ts';

export const importsFeature: ConsoleFeature = {};
