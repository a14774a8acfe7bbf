import type { RequestOf } from '@city-gas/contract/types';
import { createBill, createHousehold } from './factories.ts';
import { uploadPhoto } from './files.ts';
import type { TestServer } from './test-server.ts';

export type Household = Awaited<ReturnType<typeof createHousehold>>;

/** Creates a household whose window (June 14 to 18) is open, and whose May bill ends at 1339. */
export async function createMeteredHousehold(
  server: TestServer,
  billOverrides: Parameters<typeof createBill>[2] = {},
  contractOverrides: Parameters<typeof createHousehold>[1] = {},
): Promise<Household> {
  const household = await createHousehold(server, {
    meterNo: 'M-100',
    readingStartDay: 14,
    readingEndDay: 18,
    ...contractOverrides,
  });
  await createBill(server, household.contract, {
    meterNo: 'M-100',
    usageM3: 20,
    currentReading: 1339,
    usageEndsOn: '2026-05-18',
    ...billOverrides,
  });
  return household;
}

/** Submits `value` with a newly uploaded photo. */
export async function submitReading(
  { api, params }: Household,
  value: number | string,
  overrides: Partial<RequestOf<'POST /customers/:no/readings'>['body']> = {},
) {
  const body = { value, photoId: await uploadPhoto(api), ...overrides };
  return api('POST /customers/:no/readings', { params, body });
}
