import type { SampleHousehold } from './households.ts';

const familyNames = ['서', '신', '권', '황', '송', '임'];
const givenNames = ['정숙', '영호', '지은', '도윤', '미자'];

/** A block of flats whose payers have no account. They fill the console's chart and day sheet. */
export const neighbours: SampleHousehold[] = givenNames
  .flatMap((givenName) => familyNames.map((familyName) => familyName + givenName))
  .map((payerName, index) => ({
    customerNo: String(2_100_000_001 + index),
    payerName,
    region: 'gwangju',
    street: `광산구 들꽃로 18, 102동 ${Math.floor(index / 2) + 1}0${(index % 2) + 1}호`,
    lastReadDaysAgo: 4 + Math.floor(index * 0.8),
    unpaidBillCount: index % 10 === 9 ? 1 : 0,
  }));
