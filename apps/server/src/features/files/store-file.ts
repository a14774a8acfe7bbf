import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { StoredFile } from '@city-gas/contract/features/files';
import { addMinutes } from '@city-gas/rules/calendar';
import type { StoredContentType } from '@city-gas/rules/files';
import { throwServiceUnavailable } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { normalizeContent } from './normalize-content.ts';

const UNATTACHED_LIFETIME_MINUTES = 24 * 60;

const extensions: Record<StoredContentType, string> = {
  'image/jpeg': '.jpg',
  'application/pdf': '.pdf',
};

/** Staff save files under this name, so its extension must match the content. */
function buildFileName(uploadedName: string, contentType: StoredContentType): string {
  const baseName = path.win32.parse(uploadedName.replace(/\p{C}/gu, '')).name;
  return (baseName || 'file') + extensions[contentType];
}

/** Stores an upload, which expires unless `attachFiles` claims it. `db` must be the pool. */
export async function storeFile(
  { services, db, now }: OperationContext,
  upload: { userId: string; name: string; content: Buffer },
): Promise<StoredFile> {
  const { content, contentType } = await normalizeContent(upload.content);
  const file = {
    id: randomUUID(),
    name: buildFileName(upload.name, contentType),
    contentType,
    byteCount: content.length,
  };
  // The row is committed first, so that a crash never leaves content that the sweep cannot find.
  await db
    .insertInto('files')
    .values({
      ...file,
      userId: upload.userId,
      createdAt: now,
      expiresAt: addMinutes(now, UNATTACHED_LIFETIME_MINUTES),
    })
    .execute();
  await services.fileStore.writeFile(file.id, content).catch(throwServiceUnavailable);
  return file;
}
