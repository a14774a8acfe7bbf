import type { ConsoleFeature } from './feature.ts';
import { autoDebitFeature } from './features/auto-debit/feature.ts';
import { centresFeature } from './features/centres/feature.ts';
import { contractsFeature } from './features/contracts/feature.ts';
import { customersFeature } from './features/customers/feature.ts';
import { exportsFeature } from './features/exports/feature.ts';
import { holidaysFeature } from './features/holidays/feature.ts';
import { importsFeature } from './features/imports/feature.ts';
import { linksFeature } from './features/links/feature.ts';
import { noticesFeature } from './features/notices/feature.ts';
import { overviewFeature } from './features/overview/feature.ts';
import { payFeature } from './features/pay/feature.ts';
import { readingsFeature } from './features/readings/feature.ts';
import { reportsFeature } from './features/reports/feature.ts';
import { requestsFeature } from './features/requests/feature.ts';
import { staffFeature } from './features/staff/feature.ts';
import { tariffsFeature } from './features/tariffs/feature.ts';
import { visitsFeature } from './features/visits/feature.ts';

/** In menu order. */
export const menuGroups = [
  { name: 'general', features: [overviewFeature, customersFeature] },
  { name: 'safety', features: [reportsFeature] },
  { name: 'dispatch', features: [visitsFeature] },
  {
    name: 'billing',
    features: [readingsFeature, autoDebitFeature, requestsFeature, payFeature, linksFeature],
  },
  { name: 'data', features: [importsFeature, exportsFeature, contractsFeature] },
  { name: 'settings', features: [noticesFeature, centresFeature, holidaysFeature, tariffsFeature] },
  { name: 'access', features: [staffFeature] },
] as const;

export const features: ConsoleFeature[] = menuGroups.flatMap((group) => group.features);
