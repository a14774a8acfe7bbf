import { type RequestState, requestStateNames } from '@city-gas/rules/requests';
import { useLanguage } from '../../i18n/messages.ts';
import { RecordState } from '../../ui/record-state.tsx';

export function RequestStateBadge({ state }: { state: RequestState }) {
  return <RecordState state={state} label={requestStateNames[state][useLanguage()]} />;
}
