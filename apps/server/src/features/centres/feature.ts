import type { Feature } from '../../feature.ts';

export const centresFeature: Feature = {};
