import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { Sweep } from '../../feature.ts';
import { billDueSoonReminder, billIssuedReminder } from './bill-reminders.ts';
import { scheduleReminder } from './ranges.ts';

/** Announces imported bills within a minute. The hourly sweeps make up for a run that is cut short. */
export const importAnnouncementSweep: Sweep = {
  name: 'announce-imports',
  interval: 'minute',
  async run(context) {
    const { db, today } = context;
    const recentImports = db
      .selectFrom('imports')
      .select('id')
      .where('kind', '=', 'bills')
      .where('state', '=', 'imported')
      .where('startedAt', '>=', getSeoulInstant(addDays(today, -1)));
    const newImports = await db
      .insertInto('announcedImports')
      .columns(['importId'])
      .expression(recentImports.orderBy('id'))
      .onConflict((conflict) => conflict.doNothing())
      .returning('importId')
      .execute();
    if (newImports.length === 0) return;
    await scheduleReminder(context, billIssuedReminder);
    await scheduleReminder(context, billDueSoonReminder);
  },
};
