import type { Feature } from '../../feature.ts';

export const outboxFeature: Feature = {};
