import type { Sweep } from '../../feature.ts';
import { getRetentionCutoff } from '../../retention.ts';
import { releaseFiles } from '../files/attach-files.ts';

const BATCH_SIZE = 1000;

export const requestRetentionSweep: Sweep = {
  name: 'delete-old-requests',
  interval: 'hour',
  run: (context) =>
    context.db.transaction().execute(async (db) => {
      const requests = await db
        .selectFrom('requests')
        .select('id')
        .where('state', 'in', ['done', 'rejected'])
        .where('updatedAt', '<', getRetentionCutoff('complaint', context.today))
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked()
        .execute();
      if (requests.length === 0) return;
      const requestIds = requests.map((request) => request.id);
      const attachments = await db
        .deleteFrom('requestAttachments')
        .where('requestId', 'in', requestIds)
        .returning('fileId')
        .execute();
      await db.deleteFrom('requests').where('id', 'in', requestIds).execute();
      const fileIds = attachments.map((attachment) => attachment.fileId);
      await releaseFiles({ ...context, db }, fileIds);
    }),
};
