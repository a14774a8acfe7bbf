import type { Feature } from '../../feature.ts';

export const movingFeature: Feature = {};
