import { createNotFoundError, throwServiceUnavailable } from '../../http/request-error.ts';
import type { FileResult, OperationContext } from '../../http/route-context.ts';

/** The caller authorizes the download, through the reading or the request that owns the file. */
export async function openFile(
  { services, db }: OperationContext,
  fileId: string,
): Promise<FileResult> {
  const file = await db
    .selectFrom('files')
    .select(['name as fileName', 'contentType'])
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const content = await services.fileStore.readFile(fileId).catch(throwServiceUnavailable);
  return { ...file, content };
}
