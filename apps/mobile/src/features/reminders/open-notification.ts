import type { MessageType } from '@city-gas/rules/reminders';
import { router } from 'expo-router';
import { queryClient } from '../../api/query-client';
import type { PushData } from '../../device/push-service';
import { selectCustomerNo } from '../../session';

function getNotificationPath({ type, refId, customerNo }: PushData): string {
  const id = encodeURIComponent(refId);
  switch (type as MessageType) {
    case 'billIssued':
      return `/bills/${id}`;
    case 'billDueSoon':
    case 'billOverdue':
    case 'debitBounced':
      return '/pay';
    case 'paymentRefunded':
      return '/payments';
    case 'autoDebitActivated':
    case 'autoDebitRejected':
      return '/auto-debit';
    case 'readingWindowOpened':
    case 'readingWindowClosing':
    case 'readingRejected':
      return '/readings';
    case 'inspectionDue':
      return '/visits/new?type=safetyCheck';
    case 'visitBooked':
    case 'visitChanged':
    case 'visitConfirmed':
    case 'visitCancelled':
    case 'visitTomorrow':
      return `/visits/${id}`;
    case 'requestDecided':
      return `/requests/${id}`;
    case 'memberJoined':
      return `/links/${customerNo}`;
    // The server can be newer than the app.
    default:
      return '/';
  }
}

export function openNotification(data: PushData): void {
  if (data.customerNo) selectCustomerNo(data.customerNo);
  // A notification announces a change that the cache does not have yet.
  void queryClient.invalidateQueries();
  router.navigate(getNotificationPath(data));
}
