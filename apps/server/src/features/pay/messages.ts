import { formatWon } from '@city-gas/rules/format';
import type { GetVariables, MessageDefinition } from '../outbox/message-definition.ts';

export const paymentRefundedMessage: MessageDefinition = {
  type: 'paymentRefunded',
  templates: {
    ko: {
      title: '더 내신 금액을 환불했어요',
      body: '고객번호 #{customerNo}의 가스요금으로 더 결제된 #{amount}을 결제하신 수단으로 환불했어요. 카드사나 은행에 따라 며칠 걸릴 수 있어요.',
    },
    en: {
      title: 'We refunded an overpayment',
      body: 'We refunded #{amount} that was overpaid for customer number #{customerNo}. It can take a few days to reach your card or account.',
    },
  },
  async loadVariables({ db }, paymentIds) {
    const refunds = await db
      .selectFrom('paymentRefunds')
      .select(['paymentId', 'amountKrw'])
      .where('paymentId', 'in', paymentIds)
      .execute();
    return new Map<string, GetVariables>(
      refunds.map(({ paymentId, amountKrw }) => [
        paymentId,
        (language) => ({ amount: formatWon(amountKrw, language) }),
      ]),
    );
  },
};
