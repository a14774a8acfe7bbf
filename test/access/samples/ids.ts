import type { EndpointKey, RequestOf } from '@city-gas/contract/types';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { TermsKind } from '@city-gas/rules/notices';

export type Samples = { [Key in EndpointKey]?: RequestOf<Key> };

/** What the sample requests refer to. Every item is undecided and at version 1. */
export interface SampleIds {
  today: CalendarDate;
  /** A date on which Gwangju's centre has free slots. */
  visitDate: CalendarDate;
  /** Shared by every account and staff member. */
  password: string;
  /** The app account that owns the items below. */
  account: { loginId: string; name: string };
  verification: { id: string; code: string };
  phoneTokens: { signUp: string; recovery: string; phoneChange: string };
  /** In Gwangju, with an open reading window and an active mandate. */
  customerNo: string;
  contractId: number;
  /** Also linked to the account. It has no mandate. */
  secondCustomerNo: string;
  unlinkedContract: { customerNo: string; payerName: string };
  /** The link of another member of the household. */
  memberLinkId: string;
  linkReportId: string;
  /** Unpaid, with no pending payment. */
  bill: { id: string; amountKrw: number };
  pendingPaymentId: string;
  approvedPaymentId: string;
  incidentId: string;
  mandateId: string;
  reading: { id: string; value: number };
  requestId: string;
  attachmentId: string;
  /** A confirmed visit that can still be changed. */
  visitId: string;
  reportId: string;
  noticeId: string;
  termsIds: Record<TermsKind, string>;
  tariffId: string;
  importId: string;
  apiKeyId: string;
  /** A staff member who is not an admin. */
  staff: { id: string; loginId: string; totpKey: string };
  staffSetup: { setupToken: string; totpKey: string };
}
