import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '../../apps/mobile/src/device/share-file';
import { secureStorage } from '../../apps/mobile/src/device/storage';
import { LinksScreen } from '../../apps/mobile/src/features/links/links-screen';
import { endSession, startSession } from '../../apps/mobile/src/session';
import { renderApp, sampleLink } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const linksApp = { routes: { links: LinksScreen }, path: '/links', token: 'stored-token' };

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

test('ending the session deletes the files that were shared', async () => {
  startSession('token');
  await shareFile('receipt.pdf', 'application/pdf', new ArrayBuffer(4));
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.exists).toBe(true);

  endSession();

  expect(sharedFile.exists).toBe(false);
});

test('a token that an earlier installation left in the Keychain is not used', async () => {
  await SecureStore.setItemAsync('session', 'earlier-session');

  expect(await secureStorage.getItem('session')).toBeNull();
});
