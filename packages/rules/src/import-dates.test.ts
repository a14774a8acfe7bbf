import { expect, test } from 'vitest';
import { parseDateCell, parseEndDateCell, parsePeriodCell } from './import-dates.ts';

test.each([
  '2024-06-05',
  '20240605',
  '2024.06.05',
  '2024. 6. 5.',
  '2024/6/5',
  '2024년 6월 5일',
  '2024-06-05 (수)',
  '2024-06-05 오후 3:10',
  '2024-06-05T00:00:00',
])('%s is 5 June 2024', (text) => {
  expect(parseDateCell(text)).toEqual({ ok: true, value: '2024-06-05' });
});

test.each([
  '06/05/2024',
  '24.06.05',
  '2023-02-29',
  '2024-13-01',
  '2024-06-00',
  '45448',
  '2024-06-04T15:00:00Z',
])('the date %s is refused', (text) => {
  expect(parseDateCell(text)).toMatchObject({ reason: 'dateInvalid' });
});

test('9999-12-31 is an open end', () => {
  expect(parseEndDateCell('9999-12-31')).toEqual({ ok: true, value: null });
});

test.each([
  '2024-05',
  '202405',
  '2024.05',
  '2024년 5월',
  '2024년 05월분',
  '2024/5',
  '2024-05-01',
  'May-24',
])('%s is May 2024', (text) => {
  expect(parsePeriodCell(text)).toEqual({ ok: true, value: '2024-05' });
});

test.each(['2024.1', '2024-13', '2024-05-17', '2405', 'Abc-24'])(
  'the month %s is refused',
  (text) => {
    expect(parsePeriodCell(text)).toMatchObject({ reason: 'periodInvalid' });
  },
);
