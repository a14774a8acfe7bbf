import type { Sweep } from '../../feature.ts';
import { getRetentionCutoff } from '../../retention.ts';
import { releaseFiles } from '../files/attach-files.ts';

const BATCH_SIZE = 5000;

export const readingRetentionSweep: Sweep = {
  name: 'delete-old-readings',
  interval: 'hour',
  run: (context) =>
    context.db.transaction().execute(async (db) => {
      const expiredIds = db
        .selectFrom('readings')
        .select('id')
        .where('submittedAt', '<', getRetentionCutoff('contract', context.today))
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked();
      const readings = await db
        .deleteFrom('readings')
        .where('id', 'in', expiredIds)
        .returning('photoId')
        .execute();
      const photoIds = readings.flatMap((reading) => reading.photoId ?? []);
      await releaseFiles({ ...context, db }, photoIds);
    }),
};
