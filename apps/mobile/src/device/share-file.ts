import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system share sheet, from which the file can be saved or sent to another app. */
export async function shareFile(
  fileName: string,
  mimeType: string,
  content: ArrayBuffer,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
