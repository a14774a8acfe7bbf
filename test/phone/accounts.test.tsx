import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { addListener, getOtp, requestHint } from 'react-native-otp-verify';
import { FindAccountScreen } from '../../apps/mobile/src/features/accounts/find-account-screen';
import { renderApp } from './support/render-app';

jest.mock('react-native-otp-verify', () => ({
  addListener: jest.fn(),
  getOtp: jest.fn(),
  requestHint: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  subscription.remove.mockClear();
  addListener.mockReset().mockReturnValue(subscription);
  getOtp.mockReset().mockResolvedValue(true);
  requestHint.mockReset().mockResolvedValue('+821000001234');
});

function openPhoneStep() {
  return renderApp({
    routes: { 'find-account': FindAccountScreen },
    path: '/find-account',
    responses: {
      'POST /auth/verifications': { id: 'v1', expiresInSeconds: 180 },
      'POST /auth/verifications/v1/confirm': { phoneToken: 'phone-token' },
    },
  });
}

async function openCodeStep() {
  await openPhoneStep();
  await fireEvent.changeText(await screen.findByLabelText('Mobile number'), '01000001234');
  await fireEvent.press(screen.getByRole('button', { name: 'Send the code' }));
  return screen.findByLabelText('Code');
}

test('the number and the code can be typed when autofill is denied', async () => {
  requestHint.mockRejectedValue(new Error('Declined'));
  getOtp.mockRejectedValue(new Error('Google Play services is unavailable'));

  await fireEvent.changeText(await openCodeStep(), '123456');
  await fireEvent.press(screen.getByRole('button', { name: 'Confirm the code' }));

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('the keyboard is asked to offer the phone number', async () => {
    await openPhoneStep();

    expect(await screen.findByLabelText('Mobile number')).toHaveProp('autoComplete', 'tel');
    expect(requestHint).not.toHaveBeenCalled();
  });

  test('the keyboard is asked to offer the code', async () => {
    expect(await openCodeStep()).toHaveProp('autoComplete', 'one-time-code');
    expect(getOtp).not.toHaveBeenCalled();
  });

  test('the back swipe is disabled in the code step', async () => {
    await openCodeStep();

    expect(screen.container.queryAll(({ props }) => props.gestureEnabled === false)).toHaveLength(
      1,
    );
  });
}

if (Platform.OS === 'android') {
  test('the phone number hint fills in the number in national format', async () => {
    await openPhoneStep();

    expect(await screen.findByDisplayValue('010-0000-1234')).toBeOnTheScreen();
  });

  test('a retrieved text fills in the code', async () => {
    await openCodeStep();

    await act(() => addListener.mock.lastCall[0]('[온누리도시가스] 인증번호 048213\nAbCdEfGhIjK'));

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('048213');
  });

  test('the hardware Back button returns from the code to the typed number', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openCodeStep();

    const isHandled = await act(() => addBackListener.mock.lastCall[1]());

    expect(isHandled).toBe(true);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('01000001234');
  });

  test('leaving the code screen stops listening for texts', async () => {
    await openCodeStep();

    await screen.unmount();

    expect(subscription.remove).toHaveBeenCalled();
  });
}
