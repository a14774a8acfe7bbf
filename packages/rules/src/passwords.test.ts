import { expect, test } from 'vitest';
import { parseNewPassword } from './passwords.ts';

test('a password needs no digit, capital or symbol', () => {
  expect(parseNewPassword('kitchentable').ok).toBe(true);
});

test('a 64-character password is allowed', () => {
  expect(parseNewPassword('가'.repeat(64)).ok).toBe(true);
});

test('decomposed Hangul is counted in syllables', () => {
  expect(parseNewPassword('도시가스'.normalize('NFD'))).toMatchObject({
    reason: 'passwordTooShort',
  });
});
