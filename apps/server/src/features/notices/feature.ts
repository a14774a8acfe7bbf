import type { Feature } from '../../feature.ts';

export const noticesFeature: Feature = {};
