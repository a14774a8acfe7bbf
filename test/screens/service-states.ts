import { sampleHouseholds } from '../../dev/sample-data/households.ts';
import { createOfficeClient } from '../support/factories.ts';
import {
  attachPhoto,
  discardForm,
  fillField,
  launchApp,
  openPath,
  pressControl,
  pressListItem,
  pressRadio,
  type ScreenState,
  type Step,
  waitForError,
  waitForMessage,
  waitForNoSheet,
  waitForSheet,
} from './steps.ts';

/** Types the previous reading plus `usageM3`. */
function fillReading(key: string, usageM3: number): Step {
  return async (context) => {
    const params = { no: sampleHouseholds.reading.customerNo };
    const { previous } = await context.api('GET /customers/:no/meter', { params });
    await fillField(key, String(previous.value + usageM3))(context);
  };
}

const activateMandates: Step = async ({ server }) => {
  const office = await createOfficeClient(server);
  const { items } = await office('GET /office/auto-debits', { query: { state: 'applied' } });
  for (const { id, version } of items) {
    await office('PATCH /office/auto-debits/:id', {
      params: { id },
      body: { state: 'active', version },
    });
  }
};

const chooseSlot = [pressRadio(0), waitForNoSheet];
const chooseTime = [pressRadio(5), waitForSheet, ...chooseSlot, pressControl('visits:time.next')];

export const readingStates: ScreenState[] = [
  ['home, reading window', '/', launchApp('reading')],
  ['forecast', '/forecast', openPath('/forecast')],
  ['forecast, result', '/forecast', fillReading('insights:forecast.value', 20)],
  ['past readings, empty', '/readings/history', openPath('/readings/history')],
  ['reading', '/readings', openPath('/readings')],
  ['reading, below previous', '/readings', fillReading('readings:value', -5)],
  ['meter review', '/requests/new', pressControl('readings:form.showsLess')],
  ['reading, filled in', '/readings', discardForm, fillReading('readings:value', 900), attachPhoto],
  ['reading, unusual usage', '/readings', pressControl('readings:form.submit'), waitForSheet],
  [
    'reading, sent',
    '/readings',
    pressControl('readings:unusual.confirm'),
    waitForMessage('readings:status.sent'),
  ],
  ['past readings', '/readings/history', pressControl('readings:history.title')],
];

export const autoDebitStates: ScreenState[] = [
  ['home, request update', '/', launchApp('request')],
  ['requests', '/requests', openPath('/requests')],
  ['request', '/requests/[id]', pressListItem(0)],
  ['reading, window closed', '/readings', openPath('/readings')],
  ['auto-debit', '/auto-debit', openPath('/auto-debit')],
  ['auto-debit form', '/auto-debit/new', pressControl('autoDebit:apply')],
  [
    'auto-debit form, errors',
    '/auto-debit/new',
    pressControl('autoDebit:form.submit'),
    waitForError,
  ],
  [
    'auto-debit form, banks',
    '/auto-debit/new',
    pressControl('general:bankAccount.bank'),
    waitForSheet,
  ],
  [
    'auto-debit, applied',
    '/auto-debit',
    pressRadio(0),
    waitForNoSheet,
    fillField('general:bankAccount.accountNo', '000000000123'),
    fillField('autoDebit:form.birthDate', '19540315'),
    ({ page }) => page.getByRole('checkbox').click(),
    pressControl('autoDebit:form.submit'),
    waitForMessage('autoDebit:states.applied.title'),
  ],
  [
    'auto-debit, active',
    '/auto-debit',
    activateMandates,
    openPath('/'),
    pressControl('home:tiles.autoDebit'),
    waitForMessage('autoDebit:states.active.title'),
  ],
];

export const bookingStates: ScreenState[] = [
  ['home, visit soon', '/', launchApp('visit')],
  ['visit, confirmed', '/visits/[id]', pressControl('home:visit.action')],
  ['visit change', '/visits/[id]/change', pressControl('visits:change.button')],
  ['visit change, slots', '/visits/[id]/change', pressRadio(5), waitForSheet],
  ['visit change, chosen', '/visits/[id]/change', ...chooseSlot],
  ['visits', '/visits', openPath('/visits')],
  ['visits, cancel question', '/visits', pressControl('visits:cancel.button'), waitForSheet],
  [
    'visits, none upcoming',
    '/visits',
    pressControl('visits:cancel.confirm'),
    waitForMessage('visits:empty.title'),
  ],
  ['visit types', '/visits/new', pressControl('visits:book')],
  ['booking, details', '/visits/new', pressListItem(3), ...chooseTime],
  [
    'visit, requested',
    '/visits/[id]',
    pressControl('visits:details.submit'),
    waitForMessage('visits:states.requested'),
  ],
  ['moving', '/moving', openPath('/moving')],
  ['move, area', '/moving/new', pressControl('moving:book'), ...chooseTime],
  [
    'move, details',
    '/moving/new',
    pressRadio(0),
    pressControl('visits:next'),
    ...chooseTime,
    fillField('moving:form.newAddress', '서구 온누리로 12, 101동 1203호'),
  ],
  [
    'move, checklist',
    '/moving',
    pressControl('moving:form.submitBoth'),
    waitForMessage('moving:progress'),
  ],
];
