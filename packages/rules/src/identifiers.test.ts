import { expect, test } from 'vitest';
import { normalizeName, parseCustomerNo, parseMobilePhone, parsePhone } from './identifiers.ts';

test.for(['0012345678', '0012-345-678', ' 00123 45678\n', '００１２３４５６７８', '0012–345678'])(
  '%j is a customer number',
  (input) => {
    expect(parseCustomerNo(input)).toEqual({ ok: true, value: '0012345678' });
  },
);

test.for(['', '012345678', '00123456789', '001234567a', '1.23E+09'])(
  '%j is not a customer number',
  (input) => {
    expect(parseCustomerNo(input)).toEqual({ ok: false, reason: 'customerNoInvalid' });
  },
);

test.for(['010-0000-1234', '+82 10 0000 1234', '+82 (0)10-0000-1234', '010.0000.1234'])(
  '%j is a mobile number',
  (input) => {
    expect(parseMobilePhone(input)).toEqual({ ok: true, value: '01000001234' });
  },
);

test.for(['062-000-0100', '+1 202 555 0100', '010-000-1234'])(
  '%j is not a mobile number',
  (input) => {
    expect(parseMobilePhone(input).ok).toBe(false);
  },
);

test('a landline is a phone number', () => {
  expect(parsePhone('(062) 000-0100')).toEqual({ ok: true, value: '0620000100' });
});

test.for([
  ['홍 길동', '홍길동'],
  ['홍길동'.normalize('NFD'), '홍길동'],
  ['Gil-dong HONG', 'gildong hong'],
])('%j and %j are the same name', ([first, second]) => {
  expect(normalizeName(first)).toBe(normalizeName(second));
});
