import type { ConsoleFeature } from '../../feature.ts';

export const linksFeature: ConsoleFeature = {};
