import type { EndpointKey, Endpoints, RequestOf } from '@city-gas/contract/types';
import { shareFile } from '../device/share-file';
import { useSubmit } from './use-submit';

type FileKey = {
  [Key in EndpointKey]: Endpoints[Key]['response'] extends 'file' ? Key : never;
}[EndpointKey];

/** Downloads the file of an endpoint and offers it to save or share. */
export function useFileShare<Key extends FileKey>(
  key: Key,
  file: { fileName: string; mimeType: string },
) {
  const { submit, ...submission } = useSubmit(key, {
    onSuccess: (content) => shareFile(file.fileName, file.mimeType, content as ArrayBuffer),
  });
  return {
    ...submission,
    share: (request: RequestOf<Key>) => submit({ ...request, responseType: 'arraybuffer' }),
  };
}
