import { allowed, refuseWith, type Verdict } from './verdict.ts';

/**
 * A pending payment can be resumed or cancelled only by its payer, and a technician needs the phone
 * number of whoever booked the visit. Mandates and requests continue without the account.
 */
export function checkAccountDeletion(facts: {
  pendingPaymentCount: number;
  upcomingVisitCount: number;
}): Verdict<'deletionBlockedByPayment' | 'deletionBlockedByVisit'> {
  if (facts.pendingPaymentCount > 0) return refuseWith('deletionBlockedByPayment');
  if (facts.upcomingVisitCount > 0) return refuseWith('deletionBlockedByVisit');
  return allowed;
}
