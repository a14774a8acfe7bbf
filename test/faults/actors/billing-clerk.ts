import type { JsonRow } from '@city-gas/contract/features/imports';
import { addDays } from '@city-gas/rules/calendar';
import { BATCH_ROW_COUNT } from '../../../apps/server/src/features/imports/input/table.ts';
import { TODAY } from '../../support/test-server.ts';
import { allowRefusal } from '../client.ts';
import type { RunContext, Step } from '../context.ts';
import { generateHousehold, generateSerial } from '../households.ts';
import { buildContractRow, generateBillRow, importRows, listImportedRows } from '../imports.ts';

const ROWS_PER_IMPORT = 30;
const TENANT_CHANGES_PER_IMPORT = 10;

/** Picks bills whose payments are recent or undecided, so that the import races with settlement. */
function pickContendedBills(context: RunContext): JsonRow[] {
  const payments = [...context.journal.payments.values()];
  const pendingPayments = payments.filter(({ status }) => status === 'pending');
  const billIds = new Set(
    [...payments.slice(-ROWS_PER_IMPORT), ...pendingPayments.slice(-ROWS_PER_IMPORT)].flatMap(
      (payment) => payment.billIds,
    ),
  );
  const latestRows = new Map(listImportedRows(context, 'bills').map((row) => [row.id, row]));
  const rows = [...billIds].map((id) => latestRows.get(id)).filter((row) => row !== undefined);
  return context.random.pickItems(rows, ROWS_PER_IMPORT);
}

function generateBillRows({ households, random }: RunContext, length: number): JsonRow[] {
  return Array.from({ length }, () => generateBillRow(random, random.pickItem(households)));
}

function issueBills(context: RunContext): Promise<void> {
  return importRows(context, 'bills', generateBillRows(context, ROWS_PER_IMPORT));
}

/** The invalid row follows a full batch, which the server has written by the time it finds the error. */
async function importInvalidFile(context: RunContext): Promise<void> {
  const invalidRows = generateBillRows(context, 1).map((row) => ({ ...row, amountKrw: -1 }));
  const rows = [...generateBillRows(context, BATCH_ROW_COUNT), ...invalidRows];
  await allowRefusal(importRows(context, 'bills', rows), 'importRefused');
}

function correctBills(context: RunContext): Promise<void> {
  const rows = pickContendedBills(context).map((row) => ({
    ...row,
    amountKrw: Math.round(Number(row.amountKrw) * context.random.pickItem([0.8, 1.2])),
  }));
  return importRows(context, 'bills', rows);
}

function importBankReceipts(context: RunContext): Promise<void> {
  const rows = pickContendedBills(context).map((bill) => ({
    receiptNo: `receipt-${generateSerial()}`,
    billId: String(bill.id),
    kind: 'bankCounter',
    amountKrw: Math.round(Number(bill.amountKrw) * context.random.pickItem([0.5, 1, 1.5])),
    receivedOn: TODAY,
  }));
  return importRows(context, 'receipts', rows);
}

async function changeTenants(context: RunContext): Promise<void> {
  const { households, random } = context;
  const firstTenants = households.filter(({ otherTenant }) => !otherTenant);
  const leavers = random.pickItems(firstTenants, TENANT_CHANGES_PER_IMPORT);
  const newcomers = leavers.map((leaver) => {
    const newcomer = generateHousehold({ customerNo: leaver.contract.customerNo, startsOn: TODAY });
    newcomer.otherTenant = leaver;
    leaver.otherTenant = newcomer;
    return newcomer;
  });
  await importRows(context, 'contracts', [
    ...leavers.map((leaver) => buildContractRow(leaver, addDays(TODAY, -1))),
    ...newcomers.map((newcomer) => buildContractRow(newcomer)),
  ]);
  const billRows = newcomers.map((newcomer) => generateBillRow(random, newcomer));
  await importRows(context, 'bills', billRows);
  households.push(...newcomers);
}

export const billingClerkSteps: Step[] = [
  issueBills,
  importInvalidFile,
  correctBills,
  importBankReceipts,
  changeTenants,
];
