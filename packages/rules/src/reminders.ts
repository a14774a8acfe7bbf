export const reminderTypes = ['payment', 'reading', 'safety', 'visit', 'request'] as const;
export type ReminderType = (typeof reminderTypes)[number];

/** Maps each message to the preference that governs it. `null` means that it cannot be turned off. */
export const reminderTypeOfMessage = {
  verificationCode: null,
  safetyPage: null,
  memberJoined: null,
  billIssued: 'payment',
  billDueSoon: 'payment',
  billOverdue: 'payment',
  paymentRefunded: 'payment',
  debitBounced: 'payment',
  autoDebitActivated: 'payment',
  autoDebitRejected: 'payment',
  readingWindowOpened: 'reading',
  readingWindowClosing: 'reading',
  readingRejected: 'reading',
  inspectionDue: 'safety',
  visitBooked: 'visit',
  visitChanged: 'visit',
  visitConfirmed: 'visit',
  visitCancelled: 'visit',
  visitTomorrow: 'visit',
  requestDecided: 'request',
} as const satisfies Record<string, ReminderType | null>;

export type MessageType = keyof typeof reminderTypeOfMessage;
