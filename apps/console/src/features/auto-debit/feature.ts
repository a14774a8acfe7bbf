import type { ConsoleFeature } from '../../feature.ts';

export const autoDebitFeature: ConsoleFeature = {};
