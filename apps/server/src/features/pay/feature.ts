import type { Feature } from '../../feature.ts';

export const payFeature: Feature = {};
