import type { Feature } from '../../feature.ts';

export const readingsFeature: Feature = {};
