import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { pushService } from '../../apps/mobile/src/device/push';
import { RequireLink } from '../../apps/mobile/src/features/links/require-link';
import { NotificationsScreen } from '../../apps/mobile/src/features/reminders/notifications-screen';
import { EmergencyScreen } from '../../apps/mobile/src/features/reports/emergency-screen';
import { Screen } from '../../apps/mobile/src/ui/screen';
import { renderApp, sampleLink, setAirplaneMode } from './support/render-app';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const secondLink = { ...sampleLink, customerNo: '0087654321', isDefault: false };
const tapData = { type: 'billDueSoon', refId: 'b-1', customerNo: secondLink.customerNo };
const tapResponse = { notification: { request: { content: { data: tapData } } } };

const signedInApp = {
  token: 'stored-token',
  services: { pushService },
  routes: {
    notifications: NotificationsScreen,
    pay: () => (
      <RequireLink title="Pay">{(link) => <Screen title={`Pay ${link.customerNo}`} />}</RequireLink>
    ),
  },
  responses: {
    'GET /links': { items: [sampleLink, secondLink] },
    'GET /notification-preferences': {
      items: [{ type: 'payment', push: true, messenger: true, sms: true }],
    },
    'POST /devices': {},
    'DELETE /devices/current': {},
  },
};

const findRequest = (requests, key) => requests.find((request) => request.key === key);

async function returnToApp() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(() => listeners.forEach((listener) => listener('active')));
}

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockClear();
});

test('a signed-in phone registers its push token and platform', async () => {
  const requests = await renderApp(signedInApp);

  await waitFor(() =>
    expect(findRequest(requests, 'POST /devices')?.body).toEqual({
      pushToken: 'ExponentPushToken[test]',
      platform: Platform.OS,
    }),
  );
});

test('the permission prompt is not repeated on the next launch', async () => {
  await renderApp({ ...signedInApp, path: '/notifications' });
  await screen.findByText('Payments');
  await screen.unmount();

  await renderApp({ ...signedInApp, path: '/notifications' });
  await screen.findByText('Payments');

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('acceptance 10: with push permission off, the banner links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  const requests = await renderApp({ ...signedInApp, path: '/notifications' });

  await screen.findByText('Push notifications are off');
  await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalled();
  expect(await screen.findByLabelText('Payments: Text message')).toBeVisible();
  expect(findRequest(requests, 'POST /devices')).toBeUndefined();
});

test('turning the permission off in the system settings unregisters the device', async () => {
  const requests = await renderApp(signedInApp);
  await waitFor(() => expect(findRequest(requests, 'POST /devices')).toBeDefined());

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await returnToApp();

  await waitFor(() => expect(findRequest(requests, 'DELETE /devices/current')).toBeDefined());
});

test("a tap opens the reminder's screen with its customer number", async () => {
  await renderApp(signedInApp);

  await act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse),
  );

  expect(await screen.findByText(`Pay ${secondLink.customerNo}`)).toBeVisible();
});

test("a tap that launches the app opens the reminder's screen with its customer number", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

  await renderApp(signedInApp);

  expect(await screen.findByText(`Pay ${secondLink.customerNo}`)).toBeVisible();
});

test('acceptance 12: signed out and in airplane mode, the gas smell button opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await renderApp({ routes: { emergency: EmergencyScreen }, path: '/emergency' });
  await setAirplaneMode(true);

  await fireEvent.press(await screen.findByRole('button', { name: /Smell gas/ }));

  expect(openUrl).toHaveBeenCalledWith('tel:0620000119');
  await setAirplaneMode(false);
});
