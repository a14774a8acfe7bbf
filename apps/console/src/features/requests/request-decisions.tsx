import type { OfficeRequestDetail } from '@city-gas/contract/features/requests';
import { isReplyRequired, type RequestState, requestTransitions } from '@city-gas/rules/requests';
import { required, TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { DecisionButtons } from '../../ui/decision-buttons.tsx';
import { messages } from './messages.ts';

export function RequestDecisions({ request }: { request: OfficeRequestDetail }) {
  const t = useMessages(messages);

  function buildDecision(state: RequestState, label: string, description?: string) {
    const validate = isReplyRequired(state) ? required() : undefined;
    const inputs = (
      <TextInput source="reply" label={t.reply} multiline minRows={4} validate={validate} />
    );
    return {
      label,
      successMessage: t.saved,
      isDestructive: state === 'rejected',
      dialog: { title: label, description, inputs, defaultValues: { reply: '' } },
    };
  }

  return (
    <DecisionButtons
      endpoint="PATCH /office/requests/:id"
      item={request}
      transitions={requestTransitions}
      decisions={{
        inReview: buildDecision('inReview', t.startReview),
        done: buildDecision('done', t.complete, t.effects[request.kind]),
        rejected: buildDecision('rejected', t.reject),
      }}
    />
  );
}
