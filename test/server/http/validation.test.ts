import { expect } from 'vitest';
import { createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

test.for([
  [{ customerNo: '12345' }, { code: 'customerNoInvalid', field: 'customerNo' }],
  [{ customerNo: 12 }, { code: 'invalidValue', field: 'customerNo' }],
  [{ payerName: ' ' }, { code: 'required', field: 'payerName' }],
  [{ payerName: '가'.repeat(61) }, { code: 'textTooLong', values: { maxLength: 60 } }],
  [{ payerName: 'a\0b' }, { code: 'invalidValue', field: 'payerName' }],
  [{ payerName: '\ud800' }, { code: 'invalidValue', field: 'payerName' }],
])('%j is refused with %j', async ([fields, expected], { server }) => {
  const { api } = await createUser(server);

  const request = api('POST /links', {
    body: { customerNo: '0012345678', payerName: '홍길동', ...fields },
  });

  await expect(request).rejects.toMatchObject({ status: 422, ...expected });
});

test.for([
  ['deep nesting', JSON.parse('['.repeat(17) + ']'.repeat(17)), /nesting/],
  ['a huge array', Array.from({ length: 5001 }, () => 0), /5000 items/],
  ['a long run of combining marks', `a${'\u0301\u0323'.repeat(16)}`, /combining marks/],
])('%s is refused before validation', async ([, payerName, detail], { server }) => {
  const { api } = await createUser(server);

  const request = api('POST /links', { body: { customerNo: '0012345678', payerName } });

  await expect(request).rejects.toThrow(detail);
});
