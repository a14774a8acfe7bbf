import type { Feature } from '../../feature.ts';

export const holidaysFeature: Feature = {};
