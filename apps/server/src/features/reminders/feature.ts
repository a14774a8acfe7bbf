import type { Feature, Sweep } from '../../feature.ts';
import { importAnnouncementSweep } from './announce-imports.ts';
import { billDueSoonReminder, billIssuedReminder, billOverdueReminder } from './bill-reminders.ts';
import { addDeviceRoutes } from './device-routes.ts';
import { inspectionReminder } from './inspection-reminder.ts';
import { addPreferenceRoutes } from './preference-routes.ts';
import { windowClosingReminder, windowOpenedReminder } from './reading-reminders.ts';
import { scheduleReminder } from './reminder.ts';
import { visitReminder } from './visit-reminder.ts';

const reminders = [
  billIssuedReminder,
  billDueSoonReminder,
  billOverdueReminder,
  windowOpenedReminder,
  windowClosingReminder,
  inspectionReminder,
  visitReminder,
];

const hourlySweeps = reminders.map((reminder): Sweep => ({
  name: `schedule-${reminder.type}`,
  interval: 'hour',
  run: (context) => scheduleReminder(context, reminder),
}));

export const remindersFeature: Feature = {
  routes: [addPreferenceRoutes, addDeviceRoutes],
  sweeps: [importAnnouncementSweep, ...hourlySweeps],
  messages: reminders,
};
