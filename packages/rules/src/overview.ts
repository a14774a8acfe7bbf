import type { StaffRole } from './staff.ts';

/** Most urgent first. */
export const queueKinds = [
  'gasSmellReports',
  'diggingReports',
  'acknowledgedReports',
  'unconfirmedVisits',
  'uncompletedVisits',
  'paymentIncidents',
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
  readings: 'billing',
  autoDebits: 'billing',
  requests: 'billing',
  requestsInReview: 'billing',
  linkReports: 'billing',
};

/** A queue is counted no further than this, which bounds the cost of the front page. */
export const MAX_QUEUE_COUNT = 10_000;
