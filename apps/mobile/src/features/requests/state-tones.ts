import type { RequestState } from '@city-gas/rules/requests';
import type { Tone } from '../../ui/tones';

export const stateTones: Record<RequestState, Tone> = {
  received: 'neutral',
  inReview: 'warning',
  done: 'success',
  rejected: 'danger',
};
