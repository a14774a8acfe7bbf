import { randomUUID } from 'expo-crypto';
import { array, type Schema } from 'yup';
import { describeRefusal } from '../../api/errors';
import type { LocalFile } from '../../device/pickers';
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
  return { key: randomUUID(), file, result: null };
}

export function getFileIds(uploads: Upload[]): string[] {
  return uploads.flatMap(({ result }) => (result?.state === 'uploaded' ? result.fileId : []));
}

export function isUploading(uploads: Upload[]): boolean {
  return uploads.some((upload) => upload.result === null);
}

// A running upload is not an error. Forms disable their submit button with `isUploading` instead.
const uploadsSchema = array().test(
  'unfinished',
  () => i18n.t('files:unfinished'),
  (uploads: Upload[] = []) => uploads.every((upload) => upload.result?.state !== 'failed'),
);

export const optionalUploadsSchema: Schema = uploadsSchema;
export const requiredPhotoSchema: Schema = uploadsSchema.min(1, () =>
  describeRefusal('photoRequired'),
);
