import { getDefaultPreference } from '@city-gas/rules/outbox';
import { reminderTypes } from '@city-gas/rules/reminders';
import type { Router } from '../../http/router.ts';

export function addPreferenceRoutes(router: Router): void {
  router.add('GET /notification-preferences', async ({ db, userId }) => {
    const rows = await db
      .selectFrom('notificationPreferences')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    return {
      items: reminderTypes.map(
        (type) => rows.find((row) => row.type === type) ?? { type, ...getDefaultPreference(type) },
      ),
    };
  });

  router.add('PATCH /notification-preferences/:type', ({ db, userId, params: { type }, body }) =>
    db
      .insertInto('notificationPreferences')
      .values({ userId, type, ...getDefaultPreference(type), ...body })
      .onConflict((conflict) => conflict.columns(['userId', 'type']).doUpdateSet({ type, ...body }))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
