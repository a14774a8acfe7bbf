import { requestKindNames, requestStateNames } from '@city-gas/rules/requests';
import type { GetVariables, MessageDefinition } from '../outbox/message-definition.ts';

export const requestDecidedMessage: MessageDefinition = {
  type: 'requestDecided',
  templates: {
    ko: {
      title: '신청하신 건의 결과가 나왔어요',
      body: '고객번호 #{customerNo}의 #{kind} 건이 #{state} 처리됐어요. 자세한 내용은 앱에서 확인해 주세요.',
    },
    en: {
      title: 'Your request has been decided',
      body: '#{kind} for customer number #{customerNo}: #{state}. See the details in the app.',
    },
  },
  async loadVariables({ db }, requestIds) {
    const requests = await db
      .selectFrom('requests')
      .select(['id', 'kind', 'state'])
      .where('id', 'in', requestIds)
      .execute();
    return new Map<string, GetVariables>(
      requests.map(({ id, kind, state }) => [
        id,
        (language) => ({
          kind: requestKindNames[kind][language],
          state: requestStateNames[state][language],
        }),
      ]),
    );
  },
};
