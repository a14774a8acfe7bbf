import { expect, test } from 'vitest';
import { formatDate, formatDateTime, formatPhone, formatWon, maskName } from './format.ts';

test('money reads as each language writes it', () => {
  expect([formatWon(38_120, 'ko'), formatWon(-38_120, 'en')]).toEqual(['38,120원', '-₩38,120']);
});

test('a date carries its weekday', () => {
  expect([formatDate('2024-06-25', 'ko'), formatDate('2024-06-25', 'en')]).toEqual([
    '6월 25일 (화)',
    'Tue, Jun 25',
  ]);
});

test('an instant is shown in Seoul time', () => {
  expect(formatDateTime(new Date('2024-06-24T15:05:00Z'), 'ko')).toBe('2024년 6월 25일 00:05');
});

test.for(['010-0000-1234', '062-000-0100', '02-0000-0100', '1500-0000', '119'])(
  '%s is hyphenated by its prefix',
  (phone) => {
    expect(formatPhone(phone.replaceAll('-', ''))).toBe(phone);
  },
);

test('a masked name always hides something', () => {
  expect(['김', '이준', '홍길동', '남궁민수'].map(maskName)).toEqual([
    '*',
    '이*',
    '홍*동',
    '남**수',
  ]);
});
