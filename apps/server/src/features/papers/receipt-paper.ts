import { formatDateTime, formatPeriod, formatWon } from '@city-gas/rules/format';
import { cardIssuerNames } from '@city-gas/rules/pay';
import { RequestError } from '../../http/request-error.ts';
import { getPayment } from '../pay/queries.ts';
import type { PaperContext } from './create-pdf.ts';
import { loadCustomerFields } from './customer-fields.ts';
import type { PaperContent } from './paper.ts';
import { paperTexts } from './texts.ts';

export async function loadReceiptPaper(
  context: PaperContext,
  paymentId: string,
): Promise<PaperContent> {
  const { db, userId } = context;
  const payment = await getPayment(db, userId, paymentId);
  const { receiptNo, approvedAt, issuer, refund } = payment;
  if (payment.status !== 'approved' || !receiptNo || !approvedAt) {
    throw new RequestError('paymentNotApproved');
  }
  const { contractId } = await db
    .selectFrom('payments')
    .select('contractId')
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();

  const { language } = context.query;
  const { receipt: texts, billOf, total } = paperTexts[language];
  const amount = formatWon(payment.amountKrw, language);
  const paymentFields = [
    {
      label: texts.paidAt,
      value: formatDateTime(new Date(approvedAt), language),
      isFullWidth: true,
    },
    {
      label: texts.method,
      value: issuer ? texts.card(cardIssuerNames[issuer][language]) : texts.transfer,
    },
    { label: texts.paidBy, value: payment.payerName },
  ];
  const rows = payment.bills.map((bill) => ({
    label: billOf(formatPeriod(bill.period, language)),
    amount: formatWon(bill.amountKrw, language),
  }));
  const refundNotes = refund
    ? [texts.refunds[refund.state](formatWon(refund.amountKrw, language))]
    : [];
  return {
    title: texts.title,
    headline: { label: texts.amount, amount, remarks: [texts.receiptNo, receiptNo] },
    fieldGroups: [
      await loadCustomerFields(context, contractId),
      { title: texts.payment, fields: paymentFields },
    ],
    tables: [{ title: texts.lines, rows, total: { label: total, amount } }],
    notes: refundNotes,
    attestation: texts.statement,
  };
}
