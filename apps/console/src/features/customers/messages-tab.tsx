import type { Customer } from '@city-gas/contract/features/customers';
import { channels } from '@city-gas/rules/outbox';
import { useMessages } from '../../i18n/messages.ts';
import { SecondaryText } from '../../ui/fields.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { outboxMessages } from './outbox-messages.ts';

type Message = Customer['messages'][number];

function MessageResult({ state, reason }: Message) {
  const t = useMessages(outboxMessages);
  // Any other reason is a provider's own text.
  const skipReasons: Record<string, string> = t.skipReasons;
  return (
    <>
      <RecordState state={state} label={t.states[state]} />
      {reason && <SecondaryText>{skipReasons[reason] ?? reason}</SecondaryText>}
    </>
  );
}

export function MessagesTab({ messages }: Customer) {
  const t = useMessages(outboxMessages);
  const format = useFormat();
  const channelColumns = channels.map((channel): Column<Message> => ({
    label: t.channels[channel],
    render: (message) => message[channel] && t.channelStatuses[message[channel]],
  }));
  return (
    <>
      <ItemTable
        items={messages}
        getKey={(message) => message.id}
        columns={[
          { label: t.time, render: (message) => format.dateTime(message.createdAt) },
          { label: t.type, render: (message) => <b>{t.types[message.type]}</b> },
          { label: t.recipient, render: (message) => message.userName },
          ...channelColumns,
          { label: t.result, render: (message) => <MessageResult {...message} /> },
        ]}
      />
      <SecondaryText>{t.scope}</SecondaryText>
    </>
  );
}
