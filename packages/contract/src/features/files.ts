import { MAX_FILE_BYTES, MAX_FILE_NAME_LENGTH, storedContentTypes } from '@city-gas/rules/files';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { createTextInput } from '../fields.ts';

export const storedFile = z.object({
  id: z.uuid(),
  name: z.string(),
  contentType: z.enum(storedContentTypes),
  byteCount: z.int(),
});
export type StoredFile = z.infer<typeof storedFile>;

export const errors = {
  fileTypeUnsupported: { status: 422, title: 'The content is not a JPEG, PNG, WebP or PDF file.' },
  imageUnreadable: { status: 422, title: 'The image is damaged and cannot be decoded.' },
  imageTooLarge: { status: 422, title: 'The image has more than 50 million pixels.' },
  fileUnavailable: {
    status: 422,
    title: 'The file is not an unused upload of this account. Upload it again.',
  },
  photoRequired: { status: 422, title: 'A photo of the meter is required.' },
} satisfies ErrorTable;

export const endpoints = {
  'POST /files': {
    summary: 'Upload an image or a PDF, to attach to a reading or a request within 24 hours',
    access: 'user',
    query: z.object({ name: createTextInput(MAX_FILE_NAME_LENGTH) }),
    body: 'binary',
    maxBodyBytes: MAX_FILE_BYTES,
    response: storedFile,
  },
} satisfies EndpointTable;
