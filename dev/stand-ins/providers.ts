import { createDirectoryFileStore } from '../../apps/server/providers/directory-file-store.ts';
import type {
  MessengerMessage,
  PushMessage,
  SmsMessage,
} from '../../apps/server/src/ports/senders.ts';
import type { Providers } from '../../apps/server/src/services.ts';
import { createAdjustableClock } from './clock.ts';
import { createStandInGateway } from './gateway.ts';
import { createStandInSender, type InboxMessage } from './senders.ts';
import { createStandInWebsite } from './website-accounts.ts';

export function createStandIns(fileDirectory: string, onMessage: (message: InboxMessage) => void) {
  const clock = createAdjustableClock();
  return {
    clock,
    authService: createStandInWebsite(),
    paymentGateway: createStandInGateway(clock),
    smsSender: createStandInSender(({ to, text }: SmsMessage) =>
      onMessage({ channel: 'sms', to, text }),
    ),
    messengerSender: createStandInSender(({ to, text }: MessengerMessage) =>
      onMessage({ channel: 'messenger', to, text }),
    ),
    pushSender: createStandInSender(({ body, ...message }: PushMessage) =>
      onMessage({ channel: 'push', text: body, ...message }),
    ),
    fileStore: createDirectoryFileStore(fileDirectory),
  } satisfies Providers;
}

export type StandIns = ReturnType<typeof createStandIns>;
