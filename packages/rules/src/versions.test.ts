import { expect, test } from 'vitest';
import { isVersionOlder } from './versions.ts';

test.each([
  ['1.0.0', '1.0.1', true],
  ['1.9.0', '1.10.0', true],
  ['1.99.99', '2.0.0', true],
  ['1.2.3', '1.2.3', false],
  ['1.10.0', '1.9.5', false],
])('%s is older than %s: %s', (version, otherVersion, expected) => {
  expect(isVersionOlder(version, otherVersion)).toBe(expected);
});
