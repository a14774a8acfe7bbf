import { defineMessages } from '../../i18n/messages.ts';

export const missingResultsMessages = defineMessages({
  ko: {
    title: '출금 결과가 없는 자동이체',
    description:
      '은행의 출금 결과를 수납 자료로 올려 주십시오. 그때까지 고객은 이 요금을 납부할 수 없습니다.',
    empty: '출금 결과가 빠진 요금이 없습니다.',
    dueDate: '납부 마감일',
    customerNo: '고객번호',
    period: '청구월',
    billId: '청구번호',
    owed: '미납액',
    actions: '처리',
    recordBounce: '미출금 처리',
    bounceTitle: (payerName: string) => `${payerName} 님의 요금을 미출금 처리하시겠습니까?`,
    bounceDescription:
      '출금되지 않았음을 은행에 확인한 뒤에만 처리하십시오. 고객에게 직접 납부하도록 알립니다.',
    bounceRecorded: '미출금으로 처리했습니다.',
  },
  en: {
    title: 'Debits with no result',
    description: "Import the bank's results as receipts. Until then, these bills cannot be paid.",
    empty: 'No debit result is missing.',
    dueDate: 'Due date',
    customerNo: 'Customer number',
    period: 'Month',
    billId: 'Bill ID',
    owed: 'Owed',
    actions: 'Decision',
    recordBounce: 'Record as not debited',
    bounceTitle: (payerName) => `Record the bill of ${payerName} as not debited?`,
    bounceDescription:
      'First confirm with the bank that it took nothing. The household will be asked to pay.',
    bounceRecorded: 'The bill was recorded as not debited.',
  },
});
