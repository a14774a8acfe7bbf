import type { ConsoleFeature } from '../../feature.ts';

export const customersFeature: ConsoleFeature = {};
