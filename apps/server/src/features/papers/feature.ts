import type { Feature } from '../../feature.ts';

export const papersFeature: Feature = {};
