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
      .innerJoin('contracts', 'contracts.id', 'requests.contractId')
      .select(['requests.id', 'customerNo', 'kind', 'state'])
      .where('requests.id', 'in', requestIds)
      .execute();
    return new Map<string, GetVariables>(
      requests.map(({ id, customerNo, kind, state }) => [
        id,
        (language) => ({
          customerNo,
          kind: requestKindNames[kind][language],
          state: requestStateNames[state][language],
        }),
      ]),
    );
  },
};
