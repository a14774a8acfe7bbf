import type { Feature } from '../../feature.ts';

export const contractsFeature: Feature = {};
