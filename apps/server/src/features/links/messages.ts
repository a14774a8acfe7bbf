import { maskName } from '@city-gas/rules/format';
import type { MessageDefinition } from '../outbox/message-definition.ts';

export const memberJoinedMessage: MessageDefinition = {
  type: 'memberJoined',
  templates: {
    ko: {
      title: '고객번호에 새 사용자가 연결됐어요',
      body: '#{name} 님이 고객번호 #{customerNo}에 연결됐어요. 모르는 분이면 앱에서 신고해 주세요.',
    },
    en: {
      title: 'Someone linked your customer number',
      body: "#{name} linked customer number #{customerNo}. If you don't know them, report it in the app.",
    },
  },
  async loadVariables({ db }, linkIds) {
    const links = await db
      .selectFrom('links')
      .innerJoin('users', 'users.id', 'links.userId')
      .select(['links.id', 'users.name'])
      .where('links.id', 'in', linkIds)
      .execute();
    return new Map(links.map(({ id, name }) => [id, () => ({ name: maskName(name) })]));
  },
};
