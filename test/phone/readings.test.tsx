import { createApiClient } from '@city-gas/contract/client';
import { act, screen, userEvent } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { uploadFile } from '../../apps/mobile/src/features/files/upload-file';
import { createUpload } from '../../apps/mobile/src/features/files/uploads';
import { ReadingScreen } from '../../apps/mobile/src/features/readings/reading-screen';
import { pressButton, renderApp, sampleLink } from './support/render-app';

const mockRequestPermission = jest.fn();
const mockFileContent = new ArrayBuffer(4);

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/capture.jpg' }) }),
  useCameraPermission: () => ({
    hasPermission: false,
    canRequestPermission: true,
    requestPermission: mockRequestPermission,
  }),
}));

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'denied' }),
}));

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: jest.fn(() => context) } };
});

jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn((uri) => ({ uri, move: jest.fn(), arrayBuffer: async () => mockFileContent })),
}));

const getCameraProps = () => jest.mocked(Camera).mock.lastCall?.[0];

function renderReadingScreen() {
  return renderApp({
    routes: { readings: ReadingScreen },
    path: '/readings',
    token: 'token',
    responses: {
      [`GET /customers/${sampleLink.customerNo}/meter`]: {
        meterNo: null,
        window: { start: '2026-06-14', end: '2026-06-18' },
        refusal: null,
        previous: { value: 1339, readOn: '2026-05-18', source: 'billed' },
        usualUsageM3: 20,
        reading: null,
      },
      'POST /files': { id: 'photo-id' },
    },
  });
}

async function openViewfinder() {
  mockRequestPermission.mockResolvedValue(true);
  await pressButton('Take a photo');
  await screen.findByText('Fit the meter’s digits in the yellow frame');
  await act(() => getCameraProps()?.onStarted?.());
}

test('a denied camera permission is explained, with a way to settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  mockRequestPermission.mockResolvedValue(false);
  await renderReadingScreen();

  await pressButton('Take a photo');
  await screen.findByText(/Camera access is needed/);
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('denied photo access is explained, with a way to settings', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockRejectedValue(new Error('Access denied'));
  await renderReadingScreen();

  await pressButton('Choose from gallery');

  expect(await screen.findByText(/Photo access is needed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the torch button turns the torch on', async () => {
  await renderReadingScreen();
  await openViewfinder();

  await pressButton('Turn torch on');

  expect(getCameraProps()?.torchMode).toBe('on');
});

test('a captured photo is compressed and uploaded as a raw body', async () => {
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate');
  const requests = await renderReadingScreen();
  await openViewfinder();

  await pressButton('Capture');
  await screen.findByText('Attached');

  const upload = requests.find(({ key }) => key === 'POST /files');
  expect(manipulate).toHaveBeenCalledWith('file:///cache/capture.jpg', expect.anything());
  expect(upload?.body).toBe(mockFileContent);
  expect(upload?.headers['Content-Type']).toBe('application/octet-stream');
});

test.each(['12.5', '1 2'])('the reading %j gets a message beside its field', async (input) => {
  await renderReadingScreen();

  await userEvent.paste(await screen.findByLabelText('Meter reading'), input);
  await pressButton('Send the reading');

  expect(await screen.findByText(/with no decimal point or spaces/)).toBeOnTheScreen();
});

describe('the upload timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Uploads four bytes over a connection that takes `byteIntervalMs` for each. */
  async function uploadSlowly(byteIntervalMs: number) {
    const api = createApiClient({
      async adapter(config) {
        for (const loaded of [1, 2, 3, 4]) {
          await new Promise((resolve) => setTimeout(resolve, byteIntervalMs));
          if (config.timeout && loaded * byteIntervalMs > config.timeout)
            throw new Error('Timeout');
          config.onUploadProgress?.({ loaded } as AxiosProgressEvent);
        }
        return { status: 200, statusText: 'OK', headers: {}, config, data: { id: 'file-id' } };
      },
    });
    const upload = createUpload({
      uri: 'file:///cache/scan.pdf',
      name: 'scan.pdf',
      isImage: false,
    });
    const result = uploadFile(upload, {
      api,
      abortController: new AbortController(),
      onProgress: jest.fn(),
    });
    await jest.advanceTimersByTimeAsync(4 * byteIntervalMs);
    return result;
  }

  test('an upload that keeps progressing may take longer than 15 seconds', async () => {
    expect(await uploadSlowly(14_000)).toEqual({ state: 'uploaded', fileId: 'file-id' });
  });

  test('an upload that stalls for 15 seconds fails and can be retried', async () => {
    expect(await uploadSlowly(16_000)).toEqual({
      state: 'failed',
      message: 'Request failed, please try again.',
      canRetry: true,
    });
  });
});
