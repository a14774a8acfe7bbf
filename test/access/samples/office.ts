import { addDays, getPeriod } from '@city-gas/rules/calendar';
import type { SampleIds, Samples } from './ids.ts';
import { NEW_PASSWORD } from './public.ts';

const list = { query: {} };
const region = 'gwangju';
const version = 1;

export const tariffRates = {
  baseFeeKrw: 900,
  cookingBandMj: 516,
  cookingRateKrwPerMj: 23.2186,
  heatingRateKrwPerMj: 23.2186,
  defaultCorrectionFactor: 0.9846,
  defaultHeatValue: 42.444,
};

function buildQueueSamples(ids: SampleIds): Samples {
  const no = ids.customerNo;
  const mandate = { params: { id: ids.mandateId } };
  const incident = { params: { id: ids.incidentId } };
  const reading = { params: { id: ids.reading.id } };
  const request = { params: { id: ids.requestId } };
  const report = { params: { id: ids.reportId } };
  return {
    'GET /office/overview': {},
    'GET /office/auto-debits': list,
    'GET /office/auto-debits/missing-results': list,
    'GET /office/auto-debits/:id': mandate,
    'PATCH /office/auto-debits/:id': { ...mandate, body: { state: 'cancelled', version } },
    'GET /office/link-reports': list,
    'PATCH /office/link-reports/:id': {
      params: { id: ids.linkReportId },
      body: { state: 'removed', version },
    },
    'GET /office/payment-incidents': list,
    'GET /office/payment-incidents/:id': incident,
    'PATCH /office/payment-incidents/:id': {
      ...incident,
      body: { state: 'resolved', version, note: '확인' },
    },
    'GET /office/readings': list,
    'GET /office/readings/:id': reading,
    'GET /office/customers/:no/readings/:id/photo': { params: { no, id: ids.reading.id } },
    'PATCH /office/readings/:id': { ...reading, body: { state: 'accepted', version } },
    'PATCH /office/readings': {
      body: { state: 'accepted', items: [{ id: ids.reading.id, version }] },
    },
    'GET /office/requests': list,
    'GET /office/requests/:id': request,
    'GET /office/customers/:no/requests/:id/attachments/:fileId': {
      params: { no, id: ids.requestId, fileId: ids.attachmentId },
    },
    'PATCH /office/requests/:id': { ...request, body: { state: 'inReview', version } },
    'GET /office/safety-status': {},
    'GET /office/reports': list,
    'GET /office/reports/:id': report,
    'PATCH /office/reports/:id': { ...report, body: { state: 'acknowledged', version } },
    'GET /office/on-call': {},
    'PUT /office/on-call': { body: { items: [{ name: '김당직', phone: '01000009001' }] } },
  };
}

function buildDispatchSamples(ids: SampleIds): Samples {
  const visit = { params: { id: ids.visitId } };
  const day = { params: { region, date: ids.visitDate } } as const;
  const holiday = { params: { date: addDays(ids.today, 200) } };
  const capacity = { am: 20, pm: 20 };
  return {
    'GET /office/visits': list,
    'GET /office/visits/:id': visit,
    'PATCH /office/visits/:id': { ...visit, body: { state: 'confirmed', version } },
    'GET /office/centres': {},
    'PUT /office/centres/:id': {
      params: { id: region },
      body: {
        name: '광주 고객센터',
        phone: '0620001001',
        hours: '09:00~18:00',
        capacity,
        closedWeekdays: [0],
        version,
      },
    },
    'GET /office/centres/:region/technicians': { params: { region } },
    'GET /office/centres/:region/days': { params: { region }, query: {} },
    'GET /office/centres/:region/days/:date/visits': day,
    'PUT /office/centres/:region/days/:date': { ...day, body: { capacity } },
    'GET /office/holidays': {},
    'PUT /office/holidays/:date': { ...holiday, body: { name: '임시공휴일' } },
    'DELETE /office/holidays/:date': holiday,
  };
}

function buildRecordSamples(ids: SampleIds): Samples {
  const { customerNo, today } = ids;
  const period = getPeriod(today);
  const schedule = { inspectionDueOn: addDays(today, 90) };
  const range = { query: { from: today, to: ids.visitDate, format: 'csv' } } as const;
  const row = {
    id: 'sample-import',
    customerNo,
    period,
    usageM3: 1,
    amountKrw: 1000,
    dueDate: addDays(today, 30),
  };
  const csv = `${Object.keys(row).join()}\n${Object.values(row).join()}\n`;
  return {
    'GET /office/customers': { query: { q: customerNo } },
    'GET /office/customers/:no': { params: { no: customerNo }, query: {} },
    'DELETE /office/links/:id': { params: { id: ids.memberLinkId } },
    'GET /office/contracts': list,
    'PATCH /office/contracts/:id': { params: { id: String(ids.contractId) }, body: schedule },
    'PATCH /office/regions/:region/contracts': { params: { region }, body: schedule },
    'GET /office/collections': { query: { period } },
    'GET /office/imports': list,
    'GET /office/imports/:id': { params: { id: ids.importId } },
    'POST /office/imports/batches/:kind': { params: { kind: 'bills' }, body: { rows: [row] } },
    'POST /office/imports/files/:kind': {
      params: { kind: 'bills' },
      query: { fileName: 'bills.csv' },
      body: new TextEncoder().encode(csv).buffer,
    },
    'GET /office/exports/payments': range,
    'GET /office/exports/readings': range,
    'GET /office/exports/mandates': range,
    'GET /office/exports/visits': range,
  };
}

function buildAdministrationSamples(ids: SampleIds): Samples {
  const article = { title: '안내', body: '본문입니다.' };
  const tariffBody = { ...tariffRates, effectiveOn: addDays(ids.today, 100) };
  const notice = { params: { id: ids.noticeId } };
  const tariff = { params: { id: ids.tariffId } };
  const staff = { params: { id: ids.staff.id } };
  return {
    'GET /office/notices': list,
    'POST /office/notices': { body: article },
    'PATCH /office/notices/:id': { ...notice, body: { ...article, version } },
    'DELETE /office/notices/:id': notice,
    'GET /office/terms': list,
    'GET /office/terms/:id': { params: { id: ids.termsIds.service } },
    'POST /office/terms': { body: { ...article, kind: 'service' } },
    'GET /office/tariffs': {},
    'POST /office/tariffs': { body: tariffBody },
    'PUT /office/tariffs/:id': { ...tariff, body: { ...tariffBody, version } },
    'DELETE /office/tariffs/:id': tariff,
    'GET /office/session': {},
    'DELETE /office/session': {},
    'PUT /office/password': { body: { currentPassword: ids.password, newPassword: NEW_PASSWORD } },
    'GET /office/staff': {},
    'POST /office/staff': { body: { loginId: 'new-clerk', name: '신입', role: 'billing' } },
    'PATCH /office/staff/:id': { ...staff, body: { name: '이담당', version } },
    'POST /office/staff/:id/reset': staff,
    'GET /office/api-keys': {},
    'POST /office/api-keys': { body: { name: 'ERP', role: 'billing' } },
    'DELETE /office/api-keys/:id': { params: { id: ids.apiKeyId } },
    'GET /office/audit-log': list,
  };
}

export function buildOfficeSamples(ids: SampleIds): Samples {
  return {
    ...buildQueueSamples(ids),
    ...buildDispatchSamples(ids),
    ...buildRecordSamples(ids),
    ...buildAdministrationSamples(ids),
  };
}
