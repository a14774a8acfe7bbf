import { type ApiClient, REQUEST_TIMEOUT_MS } from '@city-gas/contract/client';
import { MAX_FILE_BYTES } from '@city-gas/rules/files';
import { onlineManager } from '@tanstack/react-query';
import { describeError, isRefusal, OfflineError } from '../../api/errors';
import { compressPhoto } from '../../device/compress-photo';
import { readFile } from '../../device/read-file';
import { i18n } from '../../i18n/i18n';
import type { Upload, UploadResult } from './uploads';

interface Transfer {
  api: ApiClient;
  abortController: AbortController;
  onProgress: (fraction: number) => void;
}

/** The timeout restarts on every progress event, so only a stalled upload fails, not a slow one. */
async function sendContent(
  upload: Upload,
  content: ArrayBuffer,
  { api, abortController, onProgress }: Transfer,
) {
  if (!onlineManager.isOnline()) throw new OfflineError();
  const startTimer = () => setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  let idleTimer = startTimer();
  try {
    return await api('POST /files', {
      query: { name: upload.file.name },
      body: content,
      idempotencyKey: upload.key,
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress({ loaded }) {
        clearTimeout(idleTimer);
        idleTimer = startTimer();
        onProgress(loaded / content.byteLength);
      },
    });
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Compresses the file if it is an image, and uploads it. A failure is a result, not a rejection. */
export async function uploadFile(upload: Upload, transfer: Transfer): Promise<UploadResult> {
  const { uri, isImage, byteCount = 0 } = upload.file;
  if (!isImage && byteCount > MAX_FILE_BYTES) {
    return { state: 'failed', message: i18n.t('files:tooLarge'), canRetry: false };
  }
  const content = await (isImage ? compressPhoto(uri) : readFile(uri)).catch(() => null);
  if (!content) return { state: 'failed', message: i18n.t('files:pickFailed'), canRetry: false };

  try {
    const { id } = await sendContent(upload, content, transfer);
    return { state: 'uploaded', fileId: id };
  } catch (error) {
    const canRetry = !isRefusal(error) || error.code === 'rateLimited';
    return { state: 'failed', message: describeError(error), canRetry };
  }
}
