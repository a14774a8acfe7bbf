import type { Feature } from '../../feature.ts';

export const overviewFeature: Feature = {};
