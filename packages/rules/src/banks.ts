import { stripSeparators } from './identifiers.ts';
import type { Localized } from './languages.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

/** Standard bank codes, with the banks that the supplier's customers use most at the front. */
// oxfmt-ignore
export const bankCodes = [
  '034', '011', '012', '004', '088', '020', '081', '003', '071', '045', '048', '090', '092',
  '089', '007', '037', '023', '027', '002', '031', '032', '039', '035', '050', '064',
] as const;
export type BankCode = (typeof bankCodes)[number];

export const bankNames: Record<BankCode, Localized> = {
  '002': { ko: '산업은행', en: 'KDB' },
  '003': { ko: '기업은행', en: 'IBK' },
  '004': { ko: '국민은행', en: 'KB Kookmin Bank' },
  '007': { ko: '수협', en: 'Suhyup' },
  '011': { ko: '농협은행', en: 'NH Bank' },
  '012': { ko: '지역농축협', en: 'Local Nonghyup' },
  '020': { ko: '우리은행', en: 'Woori Bank' },
  '023': { ko: 'SC제일은행', en: 'SC First Bank' },
  '027': { ko: '씨티은행', en: 'Citibank' },
  '031': { ko: 'iM뱅크', en: 'iM Bank' },
  '032': { ko: '부산은행', en: 'Busan Bank' },
  '034': { ko: '광주은행', en: 'Gwangju Bank' },
  '035': { ko: '제주은행', en: 'Jeju Bank' },
  '037': { ko: '전북은행', en: 'Jeonbuk Bank' },
  '039': { ko: '경남은행', en: 'Kyongnam Bank' },
  '045': { ko: '새마을금고', en: 'MG Saemaul' },
  '048': { ko: '신협', en: 'Credit Union' },
  '050': { ko: '저축은행', en: 'Savings bank' },
  '064': { ko: '산림조합', en: 'Forestry Cooperative' },
  '071': { ko: '우체국', en: 'Korea Post' },
  '081': { ko: '하나은행', en: 'Hana Bank' },
  '088': { ko: '신한은행', en: 'Shinhan Bank' },
  '089': { ko: '케이뱅크', en: 'K Bank' },
  '090': { ko: '카카오뱅크', en: 'KakaoBank' },
  '092': { ko: '토스뱅크', en: 'Toss Bank' },
};

export function parseAccountNo(input: string): Verdict<'accountNoInvalid', string> {
  const digits = stripSeparators(input);
  return /^\d{10,16}$/.test(digits) ? acceptValue(digits) : refuseWith('accountNoInvalid');
}

/** Keeps the last four digits. */
export function maskAccountNo(accountNo: string): string {
  return `****${accountNo.slice(-4)}`;
}
