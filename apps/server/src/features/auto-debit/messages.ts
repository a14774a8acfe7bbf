import { type AutoDebitState, debitRejectionNames } from '@city-gas/rules/auto-debit';
import { bankNames } from '@city-gas/rules/banks';
import { getOwedKrw } from '@city-gas/rules/bills';
import { formatPeriod, formatWon } from '@city-gas/rules/format';
import type { Database } from '../../db/connection.ts';
import type { GetVariables, MessageDefinition } from '../outbox/message-definition.ts';
import { selectMandates } from './queries.ts';

function listMandatesInState(db: Database, ids: string[], state: AutoDebitState) {
  return selectMandates(db).where('autoDebits.id', 'in', ids).where('state', '=', state).execute();
}

export const autoDebitActivatedMessage: MessageDefinition = {
  type: 'autoDebitActivated',
  templates: {
    ko: {
      title: '자동이체가 등록됐어요',
      body: '고객번호 #{customerNo}의 요금이 납부 마감일에 #{account} 계좌에서 출금돼요. 마감일이 지난 요금은 직접 납부해 주세요.',
    },
    en: {
      title: 'Auto-debit is active',
      body: 'Bills for customer number #{customerNo} will be debited from #{account} on their due date. Please pay any overdue bill yourself.',
    },
  },
  async loadVariables({ db }, mandateIds) {
    const mandates = await listMandatesInState(db, mandateIds, 'active');
    return new Map<string, GetVariables>(
      mandates.map(({ id, bank, accountMasked }) => [
        id,
        (language) => ({ account: `${bankNames[bank][language]} ${accountMasked}` }),
      ]),
    );
  },
};

export const autoDebitRejectedMessage: MessageDefinition = {
  type: 'autoDebitRejected',
  templates: {
    ko: {
      title: '자동이체 신청이 반려됐어요',
      body: '고객번호 #{customerNo}의 자동이체 신청이 반려됐어요. 사유: #{reason}. 앱에서 다시 신청할 수 있어요.',
    },
    en: {
      title: 'Your auto-debit application was rejected',
      body: 'Auto-debit for customer number #{customerNo} was rejected. Reason: #{reason}. You can apply again in the app.',
    },
  },
  async loadVariables({ db }, mandateIds) {
    const mandates = await listMandatesInState(db, mandateIds, 'rejected');
    return new Map<string, GetVariables>(
      mandates.map(({ id, rejectionReason }) => [
        id,
        (language) => ({
          reason: debitRejectionNames[rejectionReason ?? 'other'][language],
        }),
      ]),
    );
  },
};

export const debitBouncedMessage: MessageDefinition = {
  type: 'debitBounced',
  templates: {
    ko: {
      title: '자동이체로 출금하지 못한 요금이 있어요',
      body: '고객번호 #{customerNo}의 #{period} 요금 중 #{amount}이 출금되지 않았어요. 앱에서 직접 납부해 주세요.',
    },
    en: {
      title: 'An auto-debit did not go through',
      body: '#{amount} of the #{period} bill for customer number #{customerNo} could not be debited. Please pay it in the app.',
    },
  },
  async loadVariables({ db }, billIds) {
    const bills = await db
      .selectFrom('bills')
      .select(['id', 'period', 'amountKrw', 'paidKrw'])
      .where('id', 'in', billIds)
      .whereRef('paidKrw', '<', 'amountKrw')
      .execute();
    return new Map<string, GetVariables>(
      bills.map((bill) => [
        bill.id,
        (language) => ({
          period: formatPeriod(bill.period, language),
          amount: formatWon(getOwedKrw(bill), language),
        }),
      ]),
    );
  },
};
