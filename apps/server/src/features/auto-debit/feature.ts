import type { Feature } from '../../feature.ts';

export const autoDebitFeature: Feature = {};
