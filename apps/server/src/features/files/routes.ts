import { buffer } from 'node:stream/consumers';
import { consumeRateLimits } from '../../http/rate-limit.ts';
import type { Router } from '../../http/router.ts';
import { storeFile } from './store-file.ts';

const UPLOADS_PER_USER_PER_HOUR = 40;

export function addFileRoutes(router: Router): void {
  router.add('POST /files', {
    async prepare(context) {
      const { db, now, userId, query, body } = context;
      const limit = {
        key: `upload:user:${userId}`,
        maxAttempts: UPLOADS_PER_USER_PER_HOUR,
        windowSeconds: 3600,
      };
      await consumeRateLimits(db, [limit], now);
      return storeFile(context, { userId, name: query.name, content: await buffer(body) });
    },
    handle: (_context, file) => file,
  });
}
