import { addMinutes } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';

const BATCH_SIZE = 200;
// A transaction that started before a file expired may still attach it.
const GRACE_MINUTES = 10;

export const expiredFilesSweep: Sweep = {
  name: 'delete-expired-files',
  interval: 'minute',
  async run({ services, db, now }) {
    const files = await db
      .selectFrom('files')
      .select('id')
      .where('expiresAt', '<', addMinutes(now, -GRACE_MINUTES))
      .orderBy('expiresAt')
      .limit(BATCH_SIZE)
      .execute();
    for (const { id } of files) {
      // The row is deleted last, so that the next run retries a failed deletion.
      await services.fileStore.deleteFile(id);
      await db.deleteFrom('files').where('id', '=', id).execute();
    }
  },
};
