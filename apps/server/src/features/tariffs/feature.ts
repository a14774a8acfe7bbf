import type { Feature } from '../../feature.ts';

export const tariffsFeature: Feature = {};
