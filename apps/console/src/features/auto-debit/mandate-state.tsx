import type { OfficeAutoDebit } from '@city-gas/contract/features/auto-debit';
import {
  autoDebitTransitions,
  debitRejectionNames,
  debitRejectionReasons,
} from '@city-gas/rules/auto-debit';
import { required, SelectInput } from 'react-admin';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { DecisionButtons } from '../../ui/decision-buttons.tsx';
import { SecondaryText } from '../../ui/fields.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { messages } from './messages.ts';

export function MandateState({ mandate }: { mandate: OfficeAutoDebit }) {
  const t = useMessages(messages);
  const language = useLanguage();
  return (
    <>
      <RecordState state={mandate.state} label={t.states[mandate.state]} />
      {mandate.rejectionReason && (
        <SecondaryText>{debitRejectionNames[mandate.rejectionReason][language]}</SecondaryText>
      )}
    </>
  );
}

export function MandateDecisions({ mandate }: { mandate: OfficeAutoDebit }) {
  const t = useMessages(messages);
  const language = useLanguage();
  const reasonInput = (
    <SelectInput
      source="rejectionReason"
      label={t.rejectionReason}
      choices={debitRejectionReasons.map((id) => ({ id, name: debitRejectionNames[id][language] }))}
      validate={required()}
    />
  );
  return (
    <DecisionButtons
      endpoint="PATCH /office/auto-debits/:id"
      item={mandate}
      transitions={autoDebitTransitions}
      decisions={{
        active: { label: t.activate, successMessage: t.activated },
        rejected: {
          label: t.reject,
          successMessage: t.rejected,
          isDestructive: true,
          dialog: {
            title: t.rejectTitle(mandate.payerName),
            inputs: reasonInput,
            defaultValues: { rejectionReason: '' },
          },
        },
        cancelled: {
          label: t.cancel,
          successMessage: t.cancelled,
          isDestructive: true,
          dialog: { title: t.cancelTitle(mandate.payerName), description: t.cancelDescription },
        },
      }}
    />
  );
}
