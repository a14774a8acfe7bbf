import { cardIssuerNames, paymentMethodNames } from '@city-gas/rules/pay';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../db/connection.ts';
import {
  buildRangeCondition,
  createRowSource,
  type DateRange,
  type Exporter,
  type RowSource,
} from './exporter.ts';

function selectPayments(db: Database) {
  return db
    .selectFrom('payments')
    .innerJoin('contracts', 'contracts.id', 'payments.contractId')
    .select(['customerNo', 'payerName', 'receiptNo', 'method', 'issuer']);
}

/** Has a row for each bill but pages by payment, since no index serves a cursor over two tables. */
function createPaidBillSource(db: Database, range: DateRange): RowSource {
  const payments = selectPayments(db)
    .select([
      sql.lit('payment').as('kind'),
      'payments.id',
      'approvedAt as occurredAt',
      'gatewayTxId',
    ])
    .where(buildRangeCondition('approvedAt', range));
  const paidBills = payments.innerJoin('paymentBills', 'paymentId', 'payments.id');
  const paymentsWithBills = payments.select((eb) =>
    jsonArrayFrom(
      eb
        .selectFrom('paymentBills')
        .select(['billId', 'paymentBills.amountKrw'])
        .whereRef('paymentId', '=', 'payments.id')
        .orderBy('billId'),
    ).as('bills'),
  );
  return {
    countRows: () => createRowSource(paidBills, []).countRows(),
    async *readPages() {
      const pages = createRowSource(paymentsWithBills, ['approvedAt', 'payments.id']).readPages();
      for await (const page of pages) {
        yield page.flatMap(({ bills, ...payment }) =>
          bills.map((bill) => ({ ...payment, ...bill })),
        );
      }
    },
  };
}

export const paymentExporter: Exporter = {
  headers: {
    kind: '구분',
    id: '거래번호',
    occurredAt: '일시',
    customerNo: '고객번호',
    payerName: '납부자명',
    billId: '청구번호',
    amountKrw: '금액',
    receiptNo: '영수증번호',
    method: '납부방법',
    issuer: '카드사',
    gatewayTxId: 'PG거래번호',
  },
  codeNames: {
    kind: {
      payment: { ko: '납부' },
      gatewayRefund: { ko: '결제취소' },
      claimRefund: { ko: '과오납 환불' },
    },
    method: paymentMethodNames,
    issuer: cardIssuerNames,
  },

  listSources(db, range) {
    const gatewayRefunds = selectPayments(db)
      .innerJoin('paymentRefunds as refunds', 'refunds.paymentId', 'payments.id')
      .select([sql.lit('gatewayRefund').as('kind'), 'payments.id', 'refundedAt as occurredAt'])
      .select([sql<number>`-refunds.amount_krw`.as('amountKrw'), 'refunds.gatewayTxId'])
      .where('refunds.state', '=', 'refunded')
      .where(buildRangeCondition('refundedAt', range))
      // A charge of the wrong amount is refunded without ever being exported as a payment.
      .where('payments.status', '=', 'approved');
    const claimRefunds = db
      .selectFrom('ledgerEntries as entries')
      .innerJoin('bills', 'bills.id', 'entries.billId')
      .innerJoin('contracts', 'contracts.id', 'bills.contractId')
      .select([sql.lit('claimRefund').as('kind'), 'reference as id', 'receivedAt as occurredAt'])
      .select(['customerNo', 'payerName', 'billId', 'entries.amountKrw'])
      .where('entries.kind', '=', 'refund')
      .where(buildRangeCondition('receivedAt', range));
    return [
      createPaidBillSource(db, range),
      createRowSource(gatewayRefunds, ['refundedAt', 'refunds.id']),
      createRowSource(claimRefunds, ['receivedAt', 'entries.id']),
    ];
  },
};
