import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { LinksScreen } from '../../apps/mobile/src/features/links/links-screen';
import { endSession, startSession } from '../../apps/mobile/src/session';
import { renderApp, sampleLink } from './support/render-app';

const linksApp = { routes: { links: LinksScreen }, path: '/links', token: 'stored-token' };

beforeEach(() => AsyncStorage.clear());

test('the token is written to secure storage that never leaves the device', async () => {
  await renderApp({ routes: {} });

  await act(() => startSession('new-token'));

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'session',
    expect.stringContaining('new-token'),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('the stored token is sent as a bearer header after a restart', async () => {
  const requests = await renderApp(linksApp);

  await screen.findByText(sampleLink.customerNo);

  expect(requests.find(({ key }) => key === 'GET /links').headers.Authorization).toBe(
    'Bearer stored-token',
  );
});

test('ending the session wipes the cached responses', async () => {
  await renderApp(linksApp);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('cache')).toContain(sampleLink.customerNo),
  );
  await screen.unmount();

  endSession();

  await waitFor(async () => expect(await AsyncStorage.getItem('cache')).toBeNull());
});
