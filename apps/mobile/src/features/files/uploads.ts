import { array, type Schema } from 'yup';
import { describeRefusal } from '../../api/errors';
import type { LocalFile } from '../../device/pickers';
import { createRandomKey } from '../../device/random-key';
import { i18n } from '../../i18n/i18n';

export type UploadResult =
  | { state: 'uploaded'; fileId: string }
  | { state: 'failed'; message: string; canRetry: boolean };

/** A file in a form. `key` identifies it in the list, and is its upload's idempotency key. */
export interface Upload {
  key: string;
  file: LocalFile;
  /** `null` while the file is queued or being sent. */
  result: UploadResult | null;
}

export function createUpload(file: LocalFile): Upload {
  return { key: createRandomKey(), file, result: null };
}

export function getFileIds(uploads: Upload[]): string[] {
  return uploads.flatMap(({ result }) => (result?.state === 'uploaded' ? result.fileId : []));
}

// A running upload is not an error. `UploadSubmitButton` waits for it instead.
export const optionalUploadsSchema = array().test(
  'unfinished',
  () => i18n.t('files:unfinished'),
  (uploads: Upload[] = []) => uploads.every((upload) => upload.result?.state !== 'failed'),
);

export const requiredPhotoSchema: Schema = optionalUploadsSchema.min(1, () =>
  describeRefusal('photoRequired'),
);
