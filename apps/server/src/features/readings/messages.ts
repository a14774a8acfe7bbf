import { formatDate } from '@city-gas/rules/format';
import { type ReadingRejectionReason, readingRejectionTexts } from '@city-gas/rules/readings';
import type { GetVariables, MessageDefinition } from '../outbox/message-definition.ts';

export const readingRejectedMessage: MessageDefinition = {
  type: 'readingRejected',
  templates: {
    ko: {
      title: '자가검침이 반려됐어요',
      body: '고객번호 #{customerNo}의 자가검침이 반려됐어요. #{reason} 검침 기간(#{windowEnd}까지)에는 앱에서 다시 보낼 수 있어요.',
    },
    en: {
      title: 'Your meter reading was rejected',
      body: 'The reading for customer number #{customerNo} was rejected. #{reason} It can be sent again in the app while the window is open (until #{windowEnd}).',
    },
  },
  async loadVariables({ db }, readingIds) {
    const readings = await db
      .selectFrom('readings')
      .select(['id', 'windowEnd', 'rejectionReason'])
      .where('id', 'in', readingIds)
      // A resubmission clears the reason, which makes the message obsolete.
      .where('rejectionReason', 'is not', null)
      .$narrowType<{ rejectionReason: ReadingRejectionReason }>()
      .execute();
    return new Map<string, GetVariables>(
      readings.map(({ id, windowEnd, rejectionReason }) => [
        id,
        (language) => ({
          reason: readingRejectionTexts[rejectionReason][language],
          windowEnd: formatDate(windowEnd, language),
        }),
      ]),
    );
  },
};
