import type { Feature } from '../../feature.ts';
import { messageRetentionSweep } from './retention.ts';

export const outboxFeature: Feature = { sweeps: [messageRetentionSweep] };
