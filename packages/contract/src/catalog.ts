import * as accountDeletion from './features/account-deletion.ts';
import * as accounts from './features/accounts.ts';
import * as autoDebit from './features/auto-debit.ts';
import * as bills from './features/bills.ts';
import * as centres from './features/centres.ts';
import * as contracts from './features/contracts.ts';
import * as customers from './features/customers.ts';
import * as dataExports from './features/exports.ts';
import * as files from './features/files.ts';
import * as holidays from './features/holidays.ts';
import * as home from './features/home.ts';
import * as imports from './features/imports.ts';
import * as insights from './features/insights.ts';
import * as ledger from './features/ledger.ts';
import * as links from './features/links.ts';
import * as moving from './features/moving.ts';
import * as notices from './features/notices.ts';
import * as overview from './features/overview.ts';
import * as papers from './features/papers.ts';
import * as pay from './features/pay.ts';
import * as readings from './features/readings.ts';
import * as reminders from './features/reminders.ts';
import * as reports from './features/reports.ts';
import * as requests from './features/requests.ts';
import * as staff from './features/staff.ts';
import * as system from './features/system.ts';
import * as tariffs from './features/tariffs.ts';
import * as visits from './features/visits.ts';
import { generalErrors } from './general-errors.ts';

export const endpoints = {
  ...accountDeletion.endpoints,
  ...accounts.endpoints,
  ...autoDebit.endpoints,
  ...bills.endpoints,
  ...centres.endpoints,
  ...contracts.endpoints,
  ...customers.endpoints,
  ...dataExports.endpoints,
  ...files.endpoints,
  ...holidays.endpoints,
  ...home.endpoints,
  ...imports.endpoints,
  ...insights.endpoints,
  ...ledger.endpoints,
  ...links.endpoints,
  ...moving.endpoints,
  ...notices.endpoints,
  ...overview.endpoints,
  ...papers.endpoints,
  ...pay.endpoints,
  ...readings.endpoints,
  ...reminders.endpoints,
  ...reports.endpoints,
  ...requests.endpoints,
  ...staff.endpoints,
  ...system.endpoints,
  ...tariffs.endpoints,
  ...visits.endpoints,
};

export const errors = {
  ...generalErrors,
  ...accountDeletion.errors,
  ...accounts.errors,
  ...autoDebit.errors,
  ...bills.errors,
  ...centres.errors,
  ...contracts.errors,
  ...customers.errors,
  ...dataExports.errors,
  ...files.errors,
  ...holidays.errors,
  ...home.errors,
  ...imports.errors,
  ...insights.errors,
  ...ledger.errors,
  ...links.errors,
  ...moving.errors,
  ...notices.errors,
  ...overview.errors,
  ...papers.errors,
  ...pay.errors,
  ...readings.errors,
  ...reminders.errors,
  ...reports.errors,
  ...requests.errors,
  ...staff.errors,
  ...system.errors,
  ...tariffs.errors,
  ...visits.errors,
};
