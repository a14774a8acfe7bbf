import NetInfo from '@react-native-community/netinfo';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { queryClient } from '../../../apps/mobile/src/api/query-client';
import * as rootLayout from '../../../apps/mobile/src/app/_layout';
import { secureStorage } from '../../../apps/mobile/src/device/storage';
import { Root } from '../../../apps/mobile/src/root';
import { Screen } from '../../../apps/mobile/src/ui/screen';

configure({ asyncUtilTimeout: 20_000 });

export const sampleLink = {
  customerNo: '0012345678',
  payerName: '홍길동',
  address: '전남광주통합특별시 서구 온누리로 12',
  region: 'gwangju',
  nickname: null,
  isDefault: true,
  endsOn: null,
  hasEnded: false,
  hasOwedBills: false,
  linkedAt: '2026-01-01T00:00:00.000Z',
};

/**
 * Renders the app with the given `routes` and opens `path`. `responses` maps `GET /links` and the like
 * to a response body; any other request fails as a network error.
 * Returns the list of requests that the app has sent.
 */
export async function renderApp({ routes, path, responses = {}, services = {}, token = null }) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const key = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ key, body, headers: config.headers });
    const response = { 'GET /links': { items: [sampleLink] }, ...responses }[key];
    if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return { status: 200, headers: {}, config, data: response };
  };
  queryClient.clear();
  await secureStorage.setItem('session', JSON.stringify({ state: { token }, version: 0 }));

  const context = getMockContext({
    _layout: rootLayout,
    index: () => <Screen title="Start" />,
    ...routes,
  });
  await render(<Root services={{ serverUrl: 'http://127.0.0.1', ...services }} routes={context} />);
  await screen.findAllByRole('heading');
  if (path) await act(() => router.push(path));
  return requests;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function setAirplaneMode(isOn) {
  await act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: !isOn }));
}
