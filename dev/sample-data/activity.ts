import { createApiClient } from '@city-gas/contract/client';
import { addDays } from '@city-gas/rules/calendar';
import { instalmentCounts, instalmentPaymentDays } from '@city-gas/rules/requests';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { findSampleContract } from './customers.ts';
import { SAMPLE_PASSWORD, sampleHouseholds } from './households.ts';
import { drawMeterPhoto } from './meter-photo.ts';

async function signIn(baseURL: string, loginId: string) {
  const body = { loginId, password: SAMPLE_PASSWORD };
  const { token } = await createApiClient({ baseURL, proxy: false })('POST /auth/login', { body });
  return createApiClient({ baseURL, proxy: false, getToken: () => token });
}

/** Gives the console's queues something to work on, through the API as customers would. */
export async function submitSampleActivity(context: OperationContext): Promise<void> {
  const { db, today, services } = context;
  const household = sampleHouseholds.queues;
  const params = { no: household.customerNo };
  const api = await signIn(services.settings.publicUrl, 'waiting');

  const contract = await findSampleContract(context, household);
  const { lastValue } = await db
    .selectFrom('bills')
    .select(({ fn }) => fn.max<number>('currentReading').as('lastValue'))
    .where('contractId', '=', contract.id)
    .executeTakeFirstOrThrow();
  const value = lastValue + 58;
  const photo = await api('POST /files', {
    query: { name: 'meter.jpg' },
    body: await drawMeterPhoto(value),
  });
  await api('POST /customers/:no/readings', {
    params,
    body: { value, photoId: photo.id, isUsageConfirmed: true },
  });

  const terms = await db
    .selectFrom('terms')
    .select('id')
    .where('kind', '=', 'autoDebit')
    .executeTakeFirstOrThrow();
  await api('POST /customers/:no/auto-debit', {
    params,
    body: {
      bank: '034',
      accountNo: '000-000-000123',
      holderName: household.payerName,
      birthDate: '19780412',
      agreedTermsId: terms.id,
    },
  });

  await api('POST /reports', {
    body: {
      kind: 'digging',
      location: '나주시 배꽃길 45 앞 도로',
      detail: '상수도관 교체 공사, 깊이 약 1.5m',
      contactPhone: '061-000-0450',
      startsOn: addDays(today, 5),
    },
  });

  const overdueApi = await signIn(services.settings.publicUrl, 'overdue');
  await overdueApi('POST /customers/:no/requests', {
    params: { no: sampleHouseholds.overdue.customerNo },
    body: {
      kind: 'instalment',
      body: '병원비가 겹쳐 한 번에 내기 어렵습니다. 나누어 내고 싶습니다.',
      amountKrw: 20_000,
      instalmentCount: instalmentCounts[0],
      paymentDay: instalmentPaymentDays[0],
      hasPledged: true,
    },
  });
}
