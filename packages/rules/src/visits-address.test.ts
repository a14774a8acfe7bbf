import { expect, test } from 'vitest';
import { checkVisitAddress, findRegionOfAddress } from './visits-address.ts';

const contractAddress = '전남광주통합특별시 서구 온누리로 12-3, 101동 1203호';

test.for([
  '광주광역시 서구 온누리로 12-3, 101동 1203호',
  '광주 서구 온누리로12-3 101동1203호',
  '전남 광주 서구 온누리로 １２-３, 101동 1203호',
  '서구 온누리로 12-3, 101동 1203호'.normalize('NFD'),
])('a supply restart accepts %s', (address) => {
  expect(checkVisitAddress({ type: 'supplyRestart', address }, contractAddress).ok).toBe(true);
});

test.for([
  '광주 서구 온누리로 12-3, 101동 1204호',
  '광주 서구 온누리로 123, 101동 1203호',
  '광주 동구 온누리로 12-3, 101동 1203호',
  '광주',
])('a supply restart refuses %s', (address) => {
  expect(checkVisitAddress({ type: 'supplyRestart', address }, contractAddress).ok).toBe(false);
});

test.for([
  { address: '전남광주통합특별시 나주시 빛가람로 1', expected: 'naju' },
  { address: '전남광주통합특별시 광산구 온누리로 1', expected: 'gwangju' },
  { address: '전라남도 해남군 해남읍 중앙로 1', expected: 'haenam' },
  { address: '광주 온누리아파트 101동', expected: undefined },
])('the area of $address is $expected', ({ address, expected }) => {
  expect(findRegionOfAddress(address)).toBe(expected);
});
