import type { Feature, Sweep } from '../../feature.ts';
import { importAnnouncementSweep } from './announce-imports.ts';
import { billDueSoonReminder, billIssuedReminder, billOverdueReminder } from './bill-reminders.ts';
import { addDeviceRoutes } from './device-routes.ts';
import { inspectionReminder } from './inspection-reminder.ts';
import { addPreferenceRoutes } from './preference-routes.ts';
import { scheduleReminder } from './ranges.ts';
import { windowClosingReminder, windowOpenedReminder } from './reading-reminders.ts';
import { visitReminder } from './visit-reminder.ts';

export const reminders = [
  billIssuedReminder,
  billDueSoonReminder,
  billOverdueReminder,
  windowOpenedReminder,
  windowClosingReminder,
  inspectionReminder,
  visitReminder,
];

const reminderSweep: Sweep = {
  name: 'schedule-reminders',
  interval: 'hour',
  async run(context) {
    for (const reminder of reminders) await scheduleReminder(context, reminder);
  },
};

export const remindersFeature: Feature = {
  routes: [addPreferenceRoutes, addDeviceRoutes],
  sweeps: [importAnnouncementSweep, reminderSweep],
  messages: reminders,
};
