import { readFile } from 'node:fs/promises';
import { MEGABYTE } from '@city-gas/rules/imports';
import { unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createContract } from '../../support/factories.ts';
import {
  BILL_HEADER,
  getSamplePath,
  importFile,
  listStoredBills,
  listStoredContracts,
  previewErrors,
} from '../../support/imports.ts';
import { test } from '../../support/server-test.ts';

const ROW = 'b-1,0012345678,2026-05,42.5,38120,2026-06-25';
const workbook = { fileName: 'bills.xlsx' };

test.for<[string, string[]]>([
  ['a BOM and CRLF', [`\ufeff${BILL_HEADER}\r`, `${ROW}\r`]],
  ['CR alone', [`${BILL_HEADER}\r${ROW}\r`]],
  ['both CRLF and LF', [`${BILL_HEADER}\r`, ROW, ',,,,,\r', '']],
  ['CRLF and quoted cells', [`${BILL_HEADER}\r`, `"${ROW.replaceAll(',', '","')}"\r`, '']],
  ['tabs', [BILL_HEADER, ROW].map((line) => line.replaceAll(',', '\t'))],
  [
    'semicolons and an unquoted comma',
    [BILL_HEADER.replaceAll(',', ';'), 'b-1;0012345678;202605;42.5;38,120;20260625'],
  ],
  [
    'a title, empty rows and a total',
    ['5월 청구, 전체', '', BILL_HEADER.toUpperCase(), ',,,,,', ROW, '합계,,,,38120,'],
  ],
  [
    'Korean headers',
    [
      '고객번호,청구번호,청구월,사용량(㎥),청구금액,납기일',
      '="0012345678",b-1,2026년 5월,42.50,"38,120원",2026.6.25',
    ],
  ],
  ['a total that includes arrears', [`${BILL_HEADER},청구금액`, `${ROW},99000`]],
])('a file with %s equals the clean file', async ([, lines], { server }) => {
  await createContract(server, { customerNo: '0012345678' });
  await importFile(server, 'bills', [BILL_HEADER, ROW]);

  const { summary } = await importFile(server, 'bills', lines);

  expect(summary).toMatchObject({ rowCount: 1, unchangedCount: 1, totalKrw: 38_120 });
});

test('a CP949 file keeps a name outside EUC-KR and leading zeros', async ({ server }) => {
  await importFile(server, 'contracts', await readFile(getSamplePath('contracts-cp949.csv')), {
    encoding: 'euc-kr',
  });

  expect(await listStoredContracts(server)).toMatchObject([
    { customerNo: '0090000001', payerName: '김똠' },
  ]);
});

test('a UTF-16 file is read', async ({ server }) => {
  const text = await readFile(getSamplePath('contracts.csv'), 'utf8');

  const { summary } = await importFile(server, 'contracts', Buffer.from(text, 'utf16le'), {
    encoding: 'utf-16',
  });

  expect(summary.createdCount).toBe(3);
});

test.for([
  ['contracts-cp949.csv', 'utf-8'],
  ['contracts.csv', 'euc-kr'],
] as const)('%s is refused when it is read as %s', async ([fileName, encoding], { server }) => {
  const errors = await previewErrors(server, 'contracts', await readFile(getSamplePath(fileName)), {
    encoding,
  });

  expect(errors).toMatchObject([{ cause: 'wrongEncoding' }]);
});

test('an encoding that would garble Hangul is refused', async ({ server }) => {
  await expect(
    importFile(server, 'bills', [BILL_HEADER], { encoding: 'latin1' }),
  ).rejects.toMatchObject({
    code: 'encodingUnsupported',
  });
});

test.for([
  { cause: 'headerNotFound', rowNo: null, lines: [ROW] },
  {
    cause: 'columnMissing',
    rowNo: 1,
    column: 'dueDate',
    lines: [BILL_HEADER.replace(',dueDate', '')],
  },
  { cause: 'columnRepeated', rowNo: 1, column: 'customerNo', lines: [`${BILL_HEADER},고객번호`] },
  { cause: 'tooManyCells', rowNo: 2, lines: [BILL_HEADER, ROW.replace('38120', '38,120')] },
  { cause: 'quoteNotClosed', rowNo: 3, lines: [BILL_HEADER, '', `"${ROW}`, ROW] },
  {
    cause: 'leadingZerosLost',
    rowNo: 4,
    column: 'customerNo',
    lines: ['제목', '', BILL_HEADER, ROW.replace('00', '')],
  },
])('$cause is reported with its row and column', async ({ lines, ...expected }, { server }) => {
  expect(await previewErrors(server, 'bills', lines)).toMatchObject([expected]);
});

test('the preview names the columns that are not read', async ({ server }) => {
  const { summary } = await importFile(server, 'bills', [`${BILL_HEADER},비고`], {
    isPreview: 'true',
  });

  expect(summary.ignoredHeaders).toEqual(['비고']);
});

test("a workbook's date and number cells are read as Excel shows them", async ({ server }) => {
  await createContract(server, { customerNo: '0012345678' });
  const row = [
    'b-1',
    '0012345678',
    new Date('2026-05-01'),
    0.1 + 0.2,
    38_120,
    new Date('2026-06-25'),
  ];
  const content = await writeExcelFile([['5월 청구'], BILL_HEADER.split(','), row], {
    dateFormat: 'yyyy-mm-dd',
  }).toBuffer();

  await importFile(server, 'bills', content, workbook);

  expect(await listStoredBills(server)).toMatchObject([
    { period: '2026-05', usageM3: '0.3', dueDate: '2026-06-25' },
  ]);
});

test("a workbook's errors have the row numbers that Excel shows", async ({ server }) => {
  const content = await writeExcelFile([[], BILL_HEADER.split(','), [], ROW.split(',')]).toBuffer();

  expect(await previewErrors(server, 'bills', content, workbook)).toMatchObject([
    { rowNo: 4, cause: 'customerUnknown' },
  ]);
});

test('a workbook with two sheets of data is refused', async ({ server }) => {
  const data = [BILL_HEADER.split(','), ROW.split(',')];
  const content = await writeExcelFile([
    { data, sheet: '광주' },
    { data, sheet: '나주' },
  ]).toBuffer();

  expect(await previewErrors(server, 'bills', content, workbook)).toMatchObject([
    { cause: 'severalSheets' },
  ]);
});

test.for([
  {
    name: 'is too large',
    cause: 'workbookTooLarge',
    createContent: () => new Uint8Array(6 * MEGABYTE),
  },
  {
    name: 'inflates too far',
    cause: 'workbookTooLarge',
    createContent: () => zipSync({ 'xl/sharedStrings.xml': new Uint8Array(31 * MEGABYTE) }),
  },
  { name: 'is not a workbook', cause: 'workbookInvalid', createContent: () => [BILL_HEADER] },
])('an xlsx file that $name is refused', async ({ cause, createContent }, { server }) => {
  expect(await previewErrors(server, 'bills', createContent(), workbook)).toMatchObject([
    { cause },
  ]);
});

test('an xlsx file whose one distant cell would exhaust the memory is refused', async ({
  server,
}) => {
  const files = unzipSync(await writeExcelFile([['id']]).toBuffer());
  files['xl/worksheets/sheet1.xml'] = Buffer.from(
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
  );

  await expect(importFile(server, 'bills', zipSync(files), workbook)).rejects.toMatchObject({
    code: 'bodyTooLarge',
  });
});
