import type { Tariff } from '@city-gas/rules/tariffs';
import { extractText } from 'unpdf';
import type { TestServer } from './test-server.ts';

export const busanTariff: Tariff = {
  effectiveOn: '2025-01-01',
  baseFeeKrw: 900,
  cookingBandMj: 516,
  cookingRateKrwPerMj: 23.2186,
  heatingRateKrwPerMj: 23.2186,
  defaultCorrectionFactor: 1,
  defaultHeatValue: 43,
};

export const conversion = { correctionFactor: 0.9846, heatValue: 42.444 };

/** The columns of a May 2026 bill of 14,860 won that `busanTariff` reproduces. */
export const detailedBill = {
  ...conversion,
  usageStartsOn: '2026-04-19',
  usageEndsOn: '2026-05-18',
  previousReading: 1326,
  currentReading: 1339,
  readingMethod: 'staff',
  usageM3: 13,
  energyMj: 543.2747,
  usageChargeKrw: 12_613,
  baseFeeKrw: 900,
  vatKrw: 1351,
  roundingKrw: 4,
  amountKrw: 14_860,
} as const;

export function createTariff(server: TestServer, overrides: Partial<Tariff> = {}) {
  return server.db
    .insertInto('tariffs')
    .values({ ...busanTariff, ...overrides })
    .returning(['id', 'version'])
    .executeTakeFirstOrThrow();
}

/** Returns the text of all pages, with each run of white space replaced by one space. */
export async function readPdfText(pdf: unknown): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf as ArrayBuffer), { mergePages: true });
  return text.replaceAll(/\s+/g, ' ');
}
