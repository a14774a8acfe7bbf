import { sql } from 'kysely';
import type { Sweep } from '../../feature.ts';
import { releaseFiles } from '../files/attach-files.ts';

const BATCH_SIZE = 5000;

/** Readings are contract records, which are kept for five years. */
export const readingRetentionSweep: Sweep = {
  name: 'delete-old-readings',
  interval: 'hour',
  run: (context) =>
    context.db.transaction().execute(async (db) => {
      const expiredIds = db
        .selectFrom('readings')
        .select('id')
        .where('submittedAt', '<', sql<Date>`${context.now}::timestamptz - interval '5 years'`)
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
