import type { StaffRole } from './staff.ts';

/** Most urgent first. */
export const queueKinds = [
  'gasSmellReports',
  'diggingReports',
  'acknowledgedReports',
  'unconfirmedVisits',
  'uncompletedVisits',
  'paymentIncidents',
  'missingDebitResults',
  'readings',
  'autoDebits',
  'requests',
  'requestsInReview',
  'linkReports',
] as const;
export type QueueKind = (typeof queueKinds)[number];

export const roleOfQueue: Record<QueueKind, StaffRole> = {
  gasSmellReports: 'safety',
  diggingReports: 'safety',
  acknowledgedReports: 'safety',
  unconfirmedVisits: 'dispatch',
  uncompletedVisits: 'dispatch',
  paymentIncidents: 'billing',
  missingDebitResults: 'billing',
  readings: 'billing',
  autoDebits: 'billing',
  requests: 'billing',
  requestsInReview: 'billing',
  linkReports: 'billing',
};

/** A queue is counted no further than this, which bounds the cost of the overview. */
export const MAX_QUEUE_COUNT = 10_000;

/** What a new database needs before it can serve customers, in the order in which to enter it. */
export const setupStepKinds = [
  'onCall',
  'centres',
  'contracts',
  'bills',
  'tariffs',
  'terms',
] as const;
export type SetupStepKind = (typeof setupStepKinds)[number];

export const roleOfSetupStep: Record<SetupStepKind, StaffRole> = {
  onCall: 'safety',
  centres: 'dispatch',
  contracts: 'billing',
  bills: 'billing',
  tariffs: 'billing',
  terms: 'admin',
};
