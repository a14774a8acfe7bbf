import { createApiClient } from '@city-gas/contract/client';
import type { AxiosProgressEvent } from 'axios';
import { uploadFile } from '../../apps/mobile/src/features/files/upload-file';
import { createUpload } from '../../apps/mobile/src/features/files/uploads';

jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ arrayBuffer: async () => new ArrayBuffer(4) })),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Uploads four bytes over a connection that takes `byteIntervalMs` for each. */
async function uploadSlowly(byteIntervalMs: number) {
  const api = createApiClient({
    async adapter(config) {
      for (const loaded of [1, 2, 3, 4]) {
        await new Promise((resolve) => setTimeout(resolve, byteIntervalMs));
        if (config.timeout && loaded * byteIntervalMs > config.timeout) throw new Error('Timeout');
        config.onUploadProgress?.({ loaded } as AxiosProgressEvent);
      }
      return { status: 200, statusText: 'OK', headers: {}, config, data: { id: 'file-id' } };
    },
  });
  const upload = createUpload({ uri: 'file:///cache/scan.pdf', name: 'scan.pdf', isImage: false });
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
