import { StateBadge, type Tone } from './state-badge.tsx';

const toneOfState = {
  unpaid: 'warning',
  pending: 'warning',
  requested: 'warning',
  changed: 'warning',
  submitted: 'warning',
  received: 'warning',
  inReview: 'warning',
  applied: 'warning',
  upcoming: 'warning',
  current: 'success',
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
  removed: 'danger',
  autoDebit: 'neutral',
  cancelled: 'neutral',
  skipped: 'neutral',
  superseded: 'neutral',
  dismissed: 'neutral',
} satisfies Record<string, Tone>;

/** A record's state, in the same tone on every page. */
export function RecordState({ state, label }: { state: keyof typeof toneOfState; label: string }) {
  return <StateBadge tone={toneOfState[state]} label={label} />;
}
