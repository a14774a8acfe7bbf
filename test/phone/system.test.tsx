import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { openDialler } from '../../apps/mobile/src/device/dialler';
import { Screen } from '../../apps/mobile/src/ui/screen';
import { pressButton, renderApp } from './support/render-app';

describe('an app older than the minimum version', () => {
  beforeEach(async () => {
    const responses = { 'GET /app-config': { minimumAppVersion: '999.0.0' } };
    await renderApp({ routes: {}, responses });
    await screen.findByText('Please update the app');
  });

  test('links to its store', async () => {
    await pressButton(/^Update in/);

    expect(Linking.openURL.mock.lastCall).toEqual([
      Platform.select({
        ios: 'https://apps.apple.com/app/id1',
        android: 'https://play.google.com/store/apps/details?id=example.onnurigas.app',
      }),
    ]);
  });

  test('can call the gas smell line', async () => {
    await pressButton(/Smell gas/);

    expect(Linking.openURL.mock.lastCall).toEqual(['tel:0620000119']);
  });

  test('is still asked to update after a restart with no network', async () => {
    await waitFor(async () => expect(await AsyncStorage.getItem('cache')).toContain('999.0.0'));
    await screen.unmount();

    await renderApp({ routes: {} });

    expect(screen.getByText('Please update the app')).toBeOnTheScreen();
  });
});

describe('a crashed screen', () => {
  let shouldCrash;

  function FaultyScreen() {
    if (shouldCrash) throw new Error('Render failed');
    return <Screen title="Recovered" />;
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    shouldCrash = true;
    await renderApp({ routes: { faulty: FaultyScreen }, path: '/faulty' });
    await screen.findByText('This screen could not be shown');
  });

  test('shows the gas smell number', () => {
    expect(screen.getByText('062-000-0119')).toBeOnTheScreen();
  });

  test('recovers on a retry', async () => {
    shouldCrash = false;

    await pressButton('Try again');

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  });

  test('that keeps crashing can be left for Home', async () => {
    await pressButton(/home/i);

    await waitFor(() => expect(screen.queryByText('This screen could not be shown')).toBeNull());
    expect(screen.getByText('Start')).toBeVisible();
  });
});

describe('a tel: link that the system rejects', () => {
  beforeEach(() => Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL')));

  test('is a cancelled prompt on a device that can call', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(true);

    await expect(openDialler('0620000119')).resolves.toBeUndefined();
  });

  test('is an error on a device that cannot call', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);

    await expect(openDialler('0620000119')).rejects.toThrow('Unable to open URL');
  });
});
