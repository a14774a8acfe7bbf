import { expect } from 'vitest';
import { createBill, createOfficeClient } from '../../support/factories.ts';
import { uploadPhoto } from '../../support/files.ts';
import { createMeteredHousehold, type Household, submitReading } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const overestimate = { currentReading: 2016, readingMethod: 'estimated' } as const;

async function requestReview({ api, params }: Household, readingValue: number) {
  const attachments = [await uploadPhoto(api)];
  return api('POST /customers/:no/requests', {
    params,
    body: { kind: 'meterReview', readingValue, attachments },
  });
}

async function acceptReview(server: TestServer, review: { id: string }) {
  const office = await createOfficeClient(server, 'billing');
  await office('PATCH /office/requests/:id', {
    params: review,
    body: { state: 'done', version: 1 },
  });
}

test('a review needs a photo', async ({ server }) => {
  const { api, params } = await createMeteredHousehold(server, overestimate);

  const review = api('POST /customers/:no/requests', {
    params,
    body: { kind: 'meterReview', readingValue: 1740 },
  });

  await expect(review).rejects.toMatchObject({ code: 'photoRequired', field: 'attachments' });
});

test('a value that is not below the previous reading needs no review', async ({ server }) => {
  const household = await createMeteredHousehold(server, overestimate);

  await expect(requestReview(household, 2016)).rejects.toMatchObject({
    code: 'meterReviewNotNeeded',
  });
});

test("an accepted review replaces the window's reading", async ({ server }) => {
  const household = await createMeteredHousehold(server, overestimate);
  await submitReading(household, 2016);

  await acceptReview(server, await requestReview(household, 1740));

  const meter = await household.api('GET /customers/:no/meter', { params: household.params });
  expect(meter.reading).toMatchObject({ value: 1740, state: 'accepted', photoUrl: null });
});

test('the next window starts from the value of an accepted review', async ({ server }) => {
  const household = await createMeteredHousehold(server, overestimate);
  await acceptReview(server, await requestReview(household, 1740));

  server.setSeoulTime('2026-07-15T10:00');

  expect(await submitReading(household, 1752)).toMatchObject({ previousValue: 1740, usageM3: 12 });
});

test('an estimate billed during the review does not undo it', async ({ server }) => {
  const household = await createMeteredHousehold(server, overestimate);
  const review = await requestReview(household, 1740);
  await createBill(server, household.contract, {
    period: '2026-06',
    currentReading: 2040,
    readingMethod: 'estimated',
    usageEndsOn: '2026-06-18',
  });
  server.setSeoulTime('2026-06-23T10:00');
  await acceptReview(server, review);

  server.setSeoulTime('2026-07-15T10:00');

  expect(await submitReading(household, 1752)).toMatchObject({ previousValue: 1740 });
});
