import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ensureCacheDirectory } from './file-cache';

/** Opens the system share sheet, from which the file can be saved or sent to another app. */
export async function shareFile(
  fileName: string,
  mimeType: string,
  content: ArrayBuffer,
): Promise<void> {
  const file = new File(ensureCacheDirectory(), fileName);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
