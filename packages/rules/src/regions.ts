import type { Localized } from './languages.ts';

export const regions = [
  'gwangju',
  'naju',
  'hwasun',
  'jangseong',
  'damyang',
  'yeonggwang',
  'haenam',
  'hampyeong',
  'jangheung',
] as const;
export type Region = (typeof regions)[number];

export const regionNames: Record<Region, Localized> = {
  gwangju: { ko: '광주', en: 'Gwangju' },
  naju: { ko: '나주시', en: 'Naju' },
  hwasun: { ko: '화순군', en: 'Hwasun' },
  jangseong: { ko: '장성군', en: 'Jangseong' },
  damyang: { ko: '담양군', en: 'Damyang' },
  yeonggwang: { ko: '영광군', en: 'Yeonggwang' },
  haenam: { ko: '해남군', en: 'Haenam' },
  hampyeong: { ko: '함평군', en: 'Hampyeong' },
  jangheung: { ko: '장흥군', en: 'Jangheung' },
};
