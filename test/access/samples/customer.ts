import type { SampleIds, Samples } from './ids.ts';
import { NEW_PASSWORD } from './public.ts';

const buildBooking = (ids: SampleIds) =>
  ({ date: ids.visitDate, slot: 'pm', address: '광주 북구 새터로 5' }) as const;

/** The routes that act on the caller's own account, and name no other customer's item. */
export function buildAccountSamples(ids: SampleIds): Samples {
  const { password } = ids;
  return {
    'GET /me': {},
    'PATCH /me': { body: { language: 'en' } },
    'PUT /me/password': { body: { password, newPassword: NEW_PASSWORD } },
    'PUT /me/phone': { body: { password, phoneToken: ids.phoneTokens.phoneChange } },
    'GET /me/deletion': {},
    'POST /me/deletion': { body: { password } },
    'POST /auth/logout': {},
    'GET /notification-preferences': {},
    'PATCH /notification-preferences/:type': { params: { type: 'visit' }, body: { sms: true } },
    'POST /devices': { body: { pushToken: 'sample-push-token', platform: 'android' } },
    'DELETE /devices/current': {},
    'GET /links': {},
    'POST /links': { body: ids.unlinkedContract },
    'POST /files': {
      query: { name: 'receipt.pdf' },
      body: new TextEncoder().encode('%PDF-1.4').buffer,
    },
    'GET /centres/:region/days': { params: { region: 'gwangju' } },
    'GET /visits': {},
    'POST /visits': { body: { ...buildBooking(ids), type: 'moveIn', region: 'gwangju' } },
    'GET /moves': {},
  };
}

/** The routes that name only a customer number, and act on the caller's contract for it. */
export function buildNumberSamples(ids: SampleIds): Samples {
  const params = { no: ids.customerNo };
  const year = Number(ids.today.slice(0, 4));
  const booking = buildBooking(ids);
  const bankAccount = { bank: '034', accountNo: '555566667777', holderName: '예금주' } as const;
  return {
    'PATCH /links/:no': { params, body: { nickname: '우리 집' } },
    'PUT /links/:no/default': { params },
    'DELETE /links/:no': { params },
    'GET /customers/:no/home': { params },
    'GET /customers/:no/members': { params },
    'GET /customers/:no/bills': { params, query: { year } },
    'GET /customers/:no/balance': { params },
    'GET /customers/:no/checkout': { params },
    'GET /customers/:no/payments': { params, query: {} },
    'GET /customers/:no/certificates': { params },
    'GET /customers/:no/estimate-facts': { params },
    'GET /customers/:no/auto-debit': { params },
    'POST /customers/:no/auto-debit': {
      params: { no: ids.secondCustomerNo },
      body: { ...bankAccount, birthDate: '19540315', agreedTermsId: ids.termsIds.autoDebit },
    },
    'DELETE /customers/:no/auto-debit': { params },
    'GET /customers/:no/meter': { params },
    'GET /customers/:no/readings': { params, query: {} },
    'POST /customers/:no/readings': { params, body: { value: ids.reading.value + 1 } },
    'GET /customers/:no/requests': { params, query: {} },
    'POST /customers/:no/requests': {
      params,
      body: { ...bankAccount, kind: 'refund', amountKrw: 1000, body: '두 번 납부했어요' },
    },
    'POST /customers/:no/visits': { params, body: { ...booking, type: 'supplyStop' } },
    'POST /customers/:no/moves': {
      params,
      body: { moveOut: booking, moveIn: { ...booking, region: 'gwangju' } },
    },
  };
}

/** The routes that name an item of the household. */
export function buildItemSamples(ids: SampleIds): Samples {
  const no = ids.customerNo;
  const bill = { params: { id: ids.bill.id } };
  const visit = { params: { id: ids.visitId } };
  const request = { params: { id: ids.requestId } };
  const pendingPayment = { params: { id: ids.pendingPaymentId } };
  const approvedPayment = { params: { id: ids.approvedPaymentId } };
  return {
    'GET /bills/:id': bill,
    'GET /bills/:id/insights': bill,
    'GET /bills/:id/pdf': { ...bill, query: {} },
    'POST /payments': {
      body: {
        billIds: [ids.bill.id],
        method: 'card',
        issuer: 'shinhan',
        amountKrw: ids.bill.amountKrw,
      },
    },
    'GET /payments/:id': pendingPayment,
    'POST /payments/:id/cancel': pendingPayment,
    'PUT /payments/:id/seen': approvedPayment,
    'GET /payments/:id/receipt': { ...approvedPayment, query: {} },
    'GET /customers/:no/certificates/:year': {
      params: { no, year: Number(ids.today.slice(0, 4)) },
      query: {},
    },
    'POST /customers/:no/members/:id/report': { params: { no, id: ids.memberLinkId } },
    'GET /customers/:no/readings/:id/photo': { params: { no, id: ids.reading.id } },
    'GET /requests/:id': request,
    'PUT /requests/:id/seen': { ...request, body: { version: 1 } },
    'GET /requests/:id/attachments/:fileId': {
      params: { id: ids.requestId, fileId: ids.attachmentId },
    },
    'GET /visits/:id': visit,
    'GET /visits/:id/calendar': { ...visit, query: {} },
    'PATCH /visits/:id': { ...visit, body: { date: ids.visitDate, slot: 'pm' } },
    'POST /visits/:id/cancel': visit,
  };
}
