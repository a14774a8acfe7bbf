import type { StoredFile } from '@city-gas/contract/features/files';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';

/**
 * Claims the user's uploads for one reading or request, so that they no longer expire. A file can be
 * claimed once. `field` names the request field in a refusal.
 */
export async function attachFiles(
  { db, now, userId }: OperationContext & { userId: string },
  fileIds: string[],
  field: string,
): Promise<StoredFile[]> {
  if (fileIds.length === 0) return [];
  const files = await db
    .updateTable('files')
    .set({ expiresAt: null })
    .where('id', 'in', fileIds)
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .returning(['id', 'name', 'contentType', 'byteCount'])
    .execute();
  if (files.length !== fileIds.length) throw new RequestError('fileUnavailable', { field });
  return files;
}

export function assertIncludesPhoto(files: StoredFile[], field: string): void {
  if (!files.some((file) => file.contentType === 'image/jpeg')) {
    throw new RequestError('photoRequired', { field });
  }
}

/** Marks files for deletion. Remove every reference to them in the same transaction. */
export async function releaseFiles(
  { db, now }: OperationContext,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length === 0) return;
  await db.updateTable('files').set({ expiresAt: now }).where('id', 'in', fileIds).execute();
}
