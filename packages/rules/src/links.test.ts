import { expect, test } from 'vitest';
import { chooseInitialLink } from './links.ts';

const openLink = { isDefault: false, hasEnded: false, hasOwedBills: false };

test('the app opens on the default number', () => {
  const defaultLink = { ...openLink, isDefault: true };
  expect(chooseInitialLink([openLink, defaultLink])).toBe(defaultLink);
});

test('an open number is chosen over a default that has ended and is paid up', () => {
  expect(
    chooseInitialLink([{ isDefault: true, hasEnded: true, hasOwedBills: false }, openLink]),
  ).toBe(openLink);
});

test('a default number that has ended stays first until its final bill is paid', () => {
  const endedLink = { isDefault: true, hasEnded: true, hasOwedBills: true };
  expect(chooseInitialLink([openLink, endedLink])).toBe(endedLink);
});
