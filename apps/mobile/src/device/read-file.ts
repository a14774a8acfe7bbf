import { File } from 'expo-file-system';

/**
 * React Native sends an `ArrayBuffer` as a raw request body, with progress events. It would not
 * recognise the `File` itself, which is not an instance of its own `Blob` class.
 */
export function readFile(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
