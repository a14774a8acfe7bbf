import { type RequestState, requestStateNames } from '@city-gas/rules/requests';
import { useLanguage } from '../../i18n/messages.ts';
import { StateBadge, type Tone } from '../../ui/state-badge.tsx';

const tones: Record<RequestState, Tone> = {
  received: 'warning',
  inReview: 'warning',
  done: 'success',
  rejected: 'danger',
};

export function RequestStateBadge({ state }: { state: RequestState }) {
  return <StateBadge tone={tones[state]} label={requestStateNames[state][useLanguage()]} />;
}
