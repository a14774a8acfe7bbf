import type { OfficeVisit } from '@city-gas/contract/features/visits';
import {
  formatVisitTime,
  isHandoverReadingRequired,
  isVisitOpen,
  MAX_HANDOVER_READING,
  visitSlotNames,
  visitSlots,
  visitTransitions,
  type VisitType,
  visitTypeNames,
} from '@city-gas/rules/visits';
import {
  BooleanInput,
  DateInput,
  maxValue,
  minValue,
  NumberInput,
  RadioButtonGroupInput,
  required,
  TextInput,
} from 'react-admin';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { ButtonRow, DecisionButtons } from '../../ui/decision-buttons.tsx';
import { ConfirmButton } from './confirm-button.tsx';
import { messages } from './messages.ts';

function CompletionInputs({ type }: { type: VisitType }) {
  const t = useMessages(messages);
  if (!isHandoverReadingRequired(type)) return null;
  return (
    <>
      <NumberInput
        source="handoverReading"
        label={t.handoverReading}
        validate={[required(), minValue(0), maxValue(MAX_HANDOVER_READING)]}
      />
      {type === 'moveIn' && (
        <>
          <TextInput source="customerNo" label={t.customerNo} validate={required()} />
          <TextInput source="payerName" label={t.payerName} validate={required()} />
          <BooleanInput source="shouldEndPrevious" label={t.shouldEndPrevious} />
        </>
      )}
    </>
  );
}

function TimeInputs() {
  const t = useMessages(messages);
  const language = useLanguage();
  const choices = visitSlots.map((id) => ({ id, name: visitSlotNames[id][language] }));
  return (
    <>
      <DateInput source="date" label={t.date} validate={required()} />
      <RadioButtonGroupInput source="slot" label={t.slot} choices={choices} />
    </>
  );
}

export function VisitButtons({ visit }: { visit: OfficeVisit }) {
  const t = useMessages(messages);
  const language = useLanguage();
  if (!isVisitOpen(visit.state)) return null;

  const title = [
    visit.contactName,
    visitTypeNames[visit.type][language],
    formatVisitTime(visit, language),
  ]
    .filter(Boolean)
    .join(' · ');
  const completion = {
    label: t.complete,
    successMessage: t.completed,
    dialog: {
      title,
      description: t.completeDescriptions[visit.type],
      inputs: <CompletionInputs type={visit.type} />,
      defaultValues: visit.type === 'moveIn' ? { payerName: visit.contactName } : {},
    },
  };
  return (
    <ButtonRow>
      <ConfirmButton visit={visit} title={title} />
      <DecisionButtons
        endpoint="PATCH /office/visits/:id"
        item={visit}
        transitions={visitTransitions}
        decisions={{
          done: visit.isCompletable ? completion : undefined,
          changed: {
            label: t.reschedule,
            successMessage: t.rescheduled,
            dialog: {
              title,
              description: t.rescheduleDescription,
              inputs: <TimeInputs />,
              defaultValues: { date: visit.date, slot: visit.slot },
            },
          },
          cancelled: {
            label: t.cancel,
            successMessage: t.cancelled,
            isDestructive: true,
            dialog: { title, inputs: <TextInput source="reason" label={t.cancelReason} /> },
          },
        }}
      />
    </ButtonRow>
  );
}
