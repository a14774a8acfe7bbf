import type { Feature } from './feature.ts';
import { accountDeletionFeature } from './features/account-deletion/feature.ts';
import { accountsFeature } from './features/accounts/feature.ts';
import { autoDebitFeature } from './features/auto-debit/feature.ts';
import { billsFeature } from './features/bills/feature.ts';
import { centresFeature } from './features/centres/feature.ts';
import { contractsFeature } from './features/contracts/feature.ts';
import { customersFeature } from './features/customers/feature.ts';
import { exportsFeature } from './features/exports/feature.ts';
import { filesFeature } from './features/files/feature.ts';
import { holidaysFeature } from './features/holidays/feature.ts';
import { homeFeature } from './features/home/feature.ts';
import { importsFeature } from './features/imports/feature.ts';
import { insightsFeature } from './features/insights/feature.ts';
import { linksFeature } from './features/links/feature.ts';
import { movingFeature } from './features/moving/feature.ts';
import { noticesFeature } from './features/notices/feature.ts';
import { outboxFeature } from './features/outbox/feature.ts';
import { overviewFeature } from './features/overview/feature.ts';
import { papersFeature } from './features/papers/feature.ts';
import { payFeature } from './features/pay/feature.ts';
import { readingsFeature } from './features/readings/feature.ts';
import { remindersFeature } from './features/reminders/feature.ts';
import { reportsFeature } from './features/reports/feature.ts';
import { requestsFeature } from './features/requests/feature.ts';
import { staffFeature } from './features/staff/feature.ts';
import { systemFeature } from './features/system/feature.ts';
import { tariffsFeature } from './features/tariffs/feature.ts';
import { visitsFeature } from './features/visits/feature.ts';

export const features: Feature[] = [
  accountDeletionFeature,
  accountsFeature,
  autoDebitFeature,
  billsFeature,
  centresFeature,
  contractsFeature,
  customersFeature,
  exportsFeature,
  filesFeature,
  holidaysFeature,
  homeFeature,
  importsFeature,
  insightsFeature,
  linksFeature,
  movingFeature,
  noticesFeature,
  outboxFeature,
  overviewFeature,
  papersFeature,
  payFeature,
  readingsFeature,
  remindersFeature,
  reportsFeature,
  requestsFeature,
  staffFeature,
  systemFeature,
  tariffsFeature,
  visitsFeature,
];
