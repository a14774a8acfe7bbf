import type { ConsoleFeature } from '../../feature.ts';

export const exportsFeature: ConsoleFeature = {};
