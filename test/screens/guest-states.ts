import {
  fillField,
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

const failTermsRequest: Step = ({ page, server }) =>
  page.route(`${server.url}/terms*`, (route) => route.abort(), { times: 1 });

const synchronizeClock: Step = ({ page, server }) =>
  page.clock.setSystemTime(server.standIns.clock.now());

export const guestStates: ScreenState[] = [
  ['language', '/language', synchronizeClock, launchApp(), openPath('/language')],
  ['notices', '/notices', openPath('/notices')],
  ['notice', '/notices/[id]', pressListItem(0)],
  [
    'terms, request failed',
    '/terms',
    failTermsRequest,
    openPath('/terms'),
    waitForMessage('general:requestFailed'),
  ],
  ['terms', '/terms', pressControl('general:retry')],
  ['terms text', '/terms/[id]', pressListItem(0)],
  [
    'notice, not found',
    '/notices/[id]',
    openPath('/notices/00000000-0000-4000-8000-000000000000'),
    waitForMessage('general:errors.notFound'),
  ],
  ['centres', '/centres', openPath('/centres')],
  ['centres, areas', '/centres', pressControl('centres:area'), waitForSheet],
  ['centres, chosen', '/centres', pressRadio(1), waitForNoSheet],
  ['emergency', '/emergency', openPath('/emergency')],
  ['smell report', '/emergency/smell', pressControl('reports:gasSmell.title')],
  [
    'smell report, not sent',
    '/emergency/smell',
    fillField('reports:gasSmell.location', '나주시 배꽃길 45'),
    fillField('reports:gasSmell.contactPhone', '01000001234'),
    setOffline(true),
    pressControl('reports:send'),
    waitForError,
  ],
  [
    'smell report, sent',
    '/emergency/smell',
    setOffline(false),
    pressControl('reports:send'),
    waitForMessage('reports:gasSmell.sentMessage'),
  ],
  [
    'digging report, errors',
    '/emergency/digging',
    openPath('/emergency/digging'),
    pressControl('reports:send'),
    waitForError,
  ],
  ['digging report, dates', '/emergency/digging', pressControl('reports:startsOn'), waitForSheet],
  [
    'digging report, sent',
    '/emergency/digging',
    pressRadio(1),
    waitForNoSheet,
    fillField('reports:digging.location', '나주시 배꽃길 45'),
    fillField('reports:digging.contactPhone', '0610000450'),
    pressControl('reports:send'),
    waitForMessage('reports:digging.sentMessage'),
  ],
  ['unknown address', '/+not-found', openPath('/+not-found')],
];
