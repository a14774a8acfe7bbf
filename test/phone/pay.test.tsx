import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { redirectSystemPath } from '../../apps/mobile/src/app/+native-intent';
import { openPaymentPage } from '../../apps/mobile/src/device/payment-browser';
import { BillsScreen } from '../../apps/mobile/src/features/bills/bills-screen';
import { PayScreen } from '../../apps/mobile/src/features/pay/pay-screen';
import { ResultScreen } from '../../apps/mobile/src/features/pay/result-screen';
import { renderApp, sampleLink, setAirplaneMode } from './support/render-app';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), open: jest.fn(), close: jest.fn() },
}));

const { customerNo } = sampleLink;
const bill = {
  id: 'b-1',
  customerNo,
  period: '2026-05',
  usageM3: 42.5,
  amountKrw: 38_120,
  owedKrw: 38_120,
  dueDate: '2026-06-25',
  status: 'unpaid',
  paidAt: null,
};
const payment = {
  id: 'p1',
  url: 'https://gateway.example/p1',
  status: 'pending',
  amountKrw: 38_120,
  customerNo,
  bills: [bill],
  method: 'card',
  issuer: 'shinhan',
  isOwn: true,
  createdAt: '2026-06-16T01:00:00.000Z',
};
const app = {
  token: 'stored-token',
  routes: { bills: BillsScreen, pay: PayScreen, 'payments/[id]': ResultScreen },
};
const responses = {
  [`GET /customers/${customerNo}/balance`]: { owedBills: [bill], creditKrw: 0, years: [2026] },
  [`GET /customers/${customerNo}/bills`]: { items: [bill] },
  [`GET /customers/${customerNo}/checkout`]: {
    owedBills: [bill],
    pendingPayments: [],
    lastMethod: 'card',
    lastIssuer: 'shinhan',
  },
  'POST /payments': payment,
  'GET /payments/p1': { ...payment, status: 'approved', receiptNo: '20260616-000001' },
};

function sendLink(url) {
  return act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
}

function waitForBrowser() {
  return waitFor(() =>
    expect(InAppBrowser.open).toHaveBeenCalledWith(payment.url, expect.anything()),
  );
}

beforeEach(() => {
  const { promise, resolve } = Promise.withResolvers();
  InAppBrowser.isAvailable.mockResolvedValue(true);
  InAppBrowser.open.mockReset().mockReturnValue(promise);
  InAppBrowser.close.mockReset().mockImplementation(() => resolve({ type: 'dismiss' }));
});

test('the return link closes the in-app browser and the receipt is shown', async () => {
  const requests = await renderApp({ ...app, path: '/pay', responses });
  await fireEvent.press(await screen.findByRole('button', { name: 'Pay ₩38,120' }));
  await waitForBrowser();

  await sendLink('citygas://payments/p1');

  expect(await screen.findByText('Receipt number 20260616-000001')).toBeOnTheScreen();
  expect(requests.find(({ key }) => key === 'POST /payments').body.client).toBe('app');
});

test("a card app's bare-scheme link leaves the in-app browser open", async () => {
  void openPaymentPage(payment.url);
  await waitForBrowser();

  await sendLink('citygas://');

  expect(InAppBrowser.close).not.toHaveBeenCalled();
});

test.each(['citygas://', 'citygas:///', 'citygas://?result=ok'])(
  'the link %s does not navigate away from the payment screen',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  },
);

test('the return link opens the result when it starts the app', () => {
  const path = 'citygas://payments/p1';

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});

test('a phone with no in-app browser uses the system browser', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);

  await openPaymentPage(payment.url);

  expect(Linking.openURL.mock.lastCall).toEqual([payment.url]);
});

test('acceptance 11: in airplane mode, bills show from the cache after a restart and Pay shows "No connection."', async () => {
  await renderApp({ ...app, path: '/bills', responses });
  await waitFor(async () => expect(await AsyncStorage.getItem('cache')).toContain(':no/bills'));
  await screen.unmount();

  await renderApp({ ...app, path: '/bills' });
  await setAirplaneMode(true);

  expect(await screen.findByText('May · 42.5㎥')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Pay ₩38,120' }));
  await screen.findByRole('heading', { name: 'Pay' });
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
});
