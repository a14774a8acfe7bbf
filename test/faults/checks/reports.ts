import { FIRST_ON_CALL, SECOND_ON_CALL } from '../../support/reports.ts';
import type { CheckResult, RunContext } from '../context.ts';

/** For each report that staff did not acknowledge, Solapi must hold a text to both on-call phones. */
export function checkReports({ cluster, journal }: RunContext): CheckResult {
  const textsByPhone = Map.groupBy(cluster.providers.solapi.messages.values(), ({ to }) => to);
  const unacknowledgedReports = [...journal.reportIds].filter(
    ([, id]) => !journal.decidedIds.has(id),
  );
  const violations = unacknowledgedReports.flatMap(([location, id]) =>
    [FIRST_ON_CALL, SECOND_ON_CALL]
      .filter(({ phone }) => !textsByPhone.get(phone)?.some(({ text }) => text?.includes(location)))
      .map(({ phone }) => `Report ${id} is unacknowledged, and ${phone} was never paged`),
  );
  return {
    violations,
    figures: {
      'reports acknowledged': journal.reportIds.size - unacknowledgedReports.length,
      'reports left to escalate': unacknowledgedReports.length,
    },
  };
}
