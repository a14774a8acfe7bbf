import { StateBadge, type Tone } from '../../ui/state-badge.tsx';

const toneOfState = {
  unpaid: 'warning',
  pending: 'warning',
  requested: 'warning',
  changed: 'warning',
  submitted: 'warning',
  received: 'warning',
  inReview: 'warning',
  applied: 'warning',
  active: 'success',
  paid: 'success',
  approved: 'success',
  confirmed: 'success',
  accepted: 'success',
  done: 'success',
  sent: 'success',
  overdue: 'danger',
  failed: 'danger',
  rejected: 'danger',
  autoDebit: 'neutral',
  cancelled: 'neutral',
  skipped: 'neutral',
} satisfies Record<string, Tone>;

/** The state of any record on the customer's page. */
export function RecordState({ state, label }: { state: keyof typeof toneOfState; label: string }) {
  return <StateBadge tone={toneOfState[state]} label={label} />;
}
