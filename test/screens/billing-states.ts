import { sampleHouseholds } from '../../dev/sample-data/households.ts';
import { decideAtGateway, startPayment } from '../support/payments.ts';
import {
  attachPhoto,
  closeSheet,
  discardForm,
  launchApp,
  openPath,
  pressControl,
  pressListItem,
  pressRadio,
  type ScreenState,
  setOffline,
  type Step,
  waitForError,
  waitForMessage,
  waitForNoSheet,
  waitForSheet,
} from './steps.ts';

const params = { no: sampleHouseholds.overdue.customerNo };

/** Opens the household's pending payment, or a new one, after the gateway has decided `outcome`. */
function openPayment(outcome?: 'approve' | 'refuse'): Step {
  return openPath(async ({ api, server }) => {
    const { owedBills, pendingPayments } = await api('GET /customers/:no/checkout', { params });
    const payment = pendingPayments[0] ?? (await startPayment(api, owedBills));
    if (outcome) await decideAtGateway(server, payment, outcome);
    return `/payments/${payment.id}`;
  });
}

export const billingStates: ScreenState[] = [
  ['home, current bill', '/', launchApp('family')],
  ['home, switcher', '/', pressControl('links:homeOf'), waitForSheet],
  ['home, overdue bill', '/', pressRadio(1), waitForNoSheet],
  ['links', '/links', openPath('/links')],
  ['link', '/links/[no]', pressListItem(1)],
  ['link, removal question', '/links/[no]', pressControl('links:remove.button'), waitForSheet],
  ['bills by month', '/bills', closeSheet, openPath('/bills')],
  ['bills by year', '/bills', pressControl('bills:view.year', 'tab')],
  ['bill, paid', '/bills/[id]', pressListItem(0)],
  [
    'bills, offline',
    '/bills',
    pressControl('general:back'),
    pressControl('bills:view.month', 'tab'),
    setOffline(true),
    waitForMessage('general:cachedAt'),
  ],
  ['pay, offline', '/pay', pressControl('bills:pay'), waitForMessage('general:checkConnection')],
  ['pay', '/pay', setOffline(false), waitForMessage('pay:total')],

  ['bill, overdue', '/bills/[id]', pressControl('general:back'), pressListItem(0)],
  ['requests, empty', '/requests', openPath('/requests')],
  ['request kinds', '/requests/new', pressControl('requests:create')],
  [
    'instalment pledge, errors',
    '/requests/new',
    pressListItem(1),
    pressRadio(1),
    attachPhoto,
    pressControl('requests:instalment.submit'),
    waitForError,
  ],
  ['payments', '/payments', discardForm, openPath('/payments')],
  ['payment, pending', '/payments/[id]', openPayment()],
  ['pay, pending', '/pay', openPath('/pay'), waitForMessage('pay:pending.resume')],
  ['delete account, blocked', '/delete-account', openPath('/delete-account')],
  ['payment, failed', '/payments/[id]', openPayment('refuse'), waitForMessage('pay:result.failed')],
  ['payments, one failed', '/payments', openPath('/payments')],
  ['payment, approved', '/payments/[id]', openPayment('approve')],
  ['certificates', '/certificates', openPath('/certificates')],
  ['pay, nothing owed', '/pay', openPath('/pay'), waitForMessage('pay:empty.title')],
  [
    'pay, no issuer',
    '/pay',
    launchApp('website'),
    pressControl('home:bill.pay'),
    pressControl('pay:submit'),
    waitForError,
  ],
  ['home, bill due soon', '/', launchApp('duesoon')],
  ['home, paid bill', '/', launchApp('credit')],
  ['bills, credit', '/bills', openPath('/bills')],
  ['refund claim', '/requests/new', pressControl('bills:credit.claim')],
];
