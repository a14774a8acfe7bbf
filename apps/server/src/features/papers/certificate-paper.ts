import { sumAmounts } from '@city-gas/rules/bill-arithmetic';
import { getSeoulDate } from '@city-gas/rules/calendar';
import { formatFullDate, formatPeriod, formatWon } from '@city-gas/rules/format';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { RequestError } from '../../http/request-error.ts';
import type { PaperContext } from './create-pdf.ts';
import { loadCustomerFields } from './customer-fields.ts';
import type { PaperContent } from './paper.ts';
import { paperTexts } from './texts.ts';

const receivedYear = sql<number>`extract(year from received_at at time zone 'Asia/Seoul')::integer`;

function selectContractEntries(db: Database, contractId: number) {
  return db
    .selectFrom('bills')
    .innerJoin('ledgerEntries as entries', 'entries.billId', 'bills.id')
    .where('bills.contractId', '=', contractId);
}

export function listCertificateYears(db: Database, contractId: number) {
  return selectContractEntries(db, contractId)
    .select((eb) => [
      receivedYear.as('year'),
      eb.fn.sum<number>('entries.amountKrw').as('totalKrw'),
    ])
    .groupBy('year')
    .orderBy('year', 'desc')
    .execute();
}

export async function loadCertificatePaper(
  context: PaperContext,
  contractId: number,
  year: number,
): Promise<PaperContent> {
  const { db, today } = context;
  const entries = await selectContractEntries(db, contractId)
    .select(['bills.period', 'entries.kind', 'entries.amountKrw', 'entries.receivedAt'])
    .where(receivedYear, '=', year)
    .orderBy('entries.receivedAt')
    .orderBy('entries.id')
    .execute();
  if (entries.length === 0) throw new RequestError('noPaymentsInYear');

  const { language } = context.query;
  const { certificate: texts, billOf, total } = paperTexts[language];
  const amount = formatWon(sumAmounts(entries), language);
  const yearEndsOn = `${year}-12-31`;
  const coveredDates = [`${year}-01-01`, today < yearEndsOn ? today : yearEndsOn];
  const coveredPeriod = coveredDates.map((date) => formatFullDate(date, language)).join(' – ');
  const rows = entries.map((entry) => ({
    label: formatFullDate(getSeoulDate(entry.receivedAt), language),
    detail: `${billOf(formatPeriod(entry.period, language))} · ${texts.kinds[entry.kind]}`,
    amount: formatWon(entry.amountKrw, language),
  }));
  return {
    title: texts.title(year),
    headline: { label: texts.amount, amount, remarks: [coveredPeriod] },
    fieldGroups: [await loadCustomerFields(context, contractId)],
    tables: [{ title: texts.lines, rows, total: { label: total, amount } }],
    notes: [],
    attestation: texts.statement,
  };
}
