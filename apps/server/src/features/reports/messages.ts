import { getSeoulTime } from '@city-gas/rules/calendar';
import { formatPhone } from '@city-gas/rules/format';
import type { MessageDefinition } from '../outbox/message-definition.ts';

export const safetyPageMessage: MessageDefinition = {
  type: 'safetyPage',
  templates: {
    ko: {
      title: '가스 냄새 신고',
      body: '가스 냄새 신고 (#{time} 접수)\n위치: #{location}\n신고자: #{phone}\n상황실 화면에서 확인을 눌러 주세요.',
    },
    en: {
      title: 'Gas smell report',
      body: 'Gas smell reported at #{time}\nLocation: #{location}\nReporter: #{phone}\nAcknowledge it on the safety desk.',
    },
  },
  async loadVariables({ db }, reportIds) {
    const reports = await db
      .selectFrom('reports')
      .select(['id', 'location', 'contactPhone', 'createdAt'])
      .where('id', 'in', reportIds)
      .where('state', '=', 'received')
      .execute();
    return new Map(
      reports.map(({ id, location, contactPhone, createdAt }) => [
        id,
        () => ({ location, phone: formatPhone(contactPhone), time: getSeoulTime(createdAt) }),
      ]),
    );
  },
};
