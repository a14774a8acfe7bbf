import type { Feature } from '../../feature.ts';

export const requestsFeature: Feature = {};
