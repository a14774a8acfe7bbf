import { getOwedKrw } from '@city-gas/rules/bills';
import { formatFullDate, formatPeriod, formatUsage, formatWon } from '@city-gas/rules/format';
import {
  billLineNames,
  formatEnergy,
  formatRateLine,
  formatSegment,
  hasTariffChange,
} from '@city-gas/rules/insights';
import {
  type BillExplanation,
  explainBill,
  listItemizedLines,
} from '@city-gas/rules/insights-explanation';
import type { Language } from '@city-gas/rules/languages';
import { countDays, type DateRange } from '@city-gas/rules/tariffs';
import { convertBillRow, getLinkedBillRow } from '../insights/issued-bills.ts';
import { listTariffs } from '../tariffs/queries.ts';
import type { PaperContext } from './create-pdf.ts';
import { loadCustomerFields } from './customer-fields.ts';
import type { PaperContent, PaperField, PaperTable } from './paper.ts';
import { paperTexts } from './texts.ts';

function formatUsagePeriod(range: DateRange, language: Language): string {
  const dates = [range.startsOn, range.endsOn].map((date) => formatFullDate(date, language));
  return `${dates.join(' – ')} (${paperTexts[language].bill.dayCount(countDays(range))})`;
}

function listMeterFields(bill: BillExplanation, language: Language): PaperField[] {
  const texts = paperTexts[language].bill;
  const { usagePeriod, readingMethod, heatValue, energyMj } = bill;
  return [
    {
      label: texts.usagePeriod,
      value: usagePeriod && formatUsagePeriod(usagePeriod, language),
      isFullWidth: true,
    },
    { label: texts.meterNo, value: bill.meterNo },
    { label: texts.readingMethod, value: readingMethod && texts.readingMethods[readingMethod] },
    { label: texts.previousReading, value: bill.previousReading?.toString() ?? null },
    { label: texts.currentReading, value: bill.currentReading?.toString() ?? null },
    { label: texts.usage, value: formatUsage(bill.usageM3) },
    { label: texts.correctionFactor, value: bill.correctionFactor?.toString() ?? null },
    { label: texts.heatValue, value: heatValue === null ? null : `${formatEnergy(heatValue)}/㎥` },
    { label: texts.energy, value: energyMj === null ? null : formatEnergy(energyMj) },
  ];
}

/** The table has no rows for a single segment, which the meter fields describe. */
function buildSegmentTable(
  { segments, energyMj }: BillExplanation,
  language: Language,
): PaperTable {
  const texts = paperTexts[language];
  const rows = segments.map((segment, index) => ({
    label: texts.bill.segment(index + 1),
    detail: formatSegment(segment),
    amount: formatEnergy(segment.energyMj),
  }));
  return {
    title: texts.bill.energyFormula,
    rows: rows.length > 1 ? rows : [],
    total: { label: texts.total, amount: formatEnergy(energyMj ?? 0) },
  };
}

function buildChargeTable(bill: BillExplanation, language: Language): PaperTable {
  const texts = paperTexts[language].bill;
  const rows = listItemizedLines(bill).map((line) => {
    const row = {
      label: billLineNames[line.kind][language],
      amount: formatWon(line.amountKrw, language),
    };
    if (!('rateKrwPerMj' in line)) return row;
    const days = hasTariffChange(bill.rateLines) ? ` (${texts.dayCount(countDays(line))})` : '';
    return { ...row, detail: formatRateLine(line, language) + days };
  });
  return {
    title: texts.lines,
    rows,
    total: { label: texts.amount, amount: formatWon(bill.amountKrw, language) },
  };
}

function listNotes(bill: BillExplanation, language: Language): string[] {
  const texts = paperTexts[language].bill;
  const notes = [];
  if (bill.readingMethod === 'estimated') notes.push(texts.estimatedNote);
  if (bill.lines.length > 0 && !bill.isTotalVerified) notes.push(texts.unverifiedNote);
  return [...notes, texts.arrearsNote];
}

export async function loadBillPaper(context: PaperContext, billId: string): Promise<PaperContent> {
  const { db, userId } = context;
  const { language } = context.query;
  const texts = paperTexts[language].bill;
  const row = await getLinkedBillRow(db, userId, billId);
  const bill = explainBill(convertBillRow(row), await listTariffs(db));
  const owedKrw = getOwedKrw(row);
  const owedLabel = row.isDebitScheduled ? texts.autoDebit : texts.owed;
  return {
    title: texts.title(formatPeriod(row.period, language)),
    headline: {
      label: texts.amount,
      amount: formatWon(bill.amountKrw, language),
      remarks: [
        `${texts.dueDate} ${formatFullDate(row.dueDate, language)}`,
        owedKrw === 0 ? texts.paid : `${owedLabel} ${formatWon(owedKrw, language)}`,
      ],
    },
    fieldGroups: [
      await loadCustomerFields(context, row.contractId),
      { title: texts.metering, fields: listMeterFields(bill, language) },
    ],
    tables: [buildSegmentTable(bill, language), buildChargeTable(bill, language)],
    notes: listNotes(bill, language),
  };
}
