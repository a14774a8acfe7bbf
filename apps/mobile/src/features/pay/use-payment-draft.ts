import type { Checkout } from '@city-gas/contract/features/pay';
import type { ErrorCode } from '@city-gas/contract/types';
import { isPayable } from '@city-gas/rules/bills';
import {
  type CardIssuer,
  checkIssuer,
  checkPayment,
  type PaymentMethod,
  sumOwedKrw,
} from '@city-gas/rules/pay';
import type { Verdict } from '@city-gas/rules/verdict';
import { useState } from 'react';
import { describeRefusal } from '../../api/errors';

/**
 * The customer's choices on the Pay screen. Only departures from the defaults are stored, so the
 * selection, the total and the remembered method follow `checkout` when it refreshes.
 */
export function usePaymentDraft(checkout: Checkout | undefined) {
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const [chosenMethod, setMethod] = useState<PaymentMethod>();
  const [chosenIssuer, setIssuer] = useState<CardIssuer>();
  const [submitCount, setSubmitCount] = useState(0);

  const { owedBills = [], pendingPayments = [] } = checkout ?? {};
  const pendingBillIds = pendingPayments.flatMap((payment) => payment.billIds);
  const selectableBills = owedBills.filter(
    (bill) => isPayable(bill.status) && !pendingBillIds.includes(bill.id),
  );
  const selectedBills = selectableBills.filter((bill) => !deselectedIds.includes(bill.id));
  const order = {
    billIds: selectedBills.map((bill) => bill.id),
    amountKrw: sumOwedKrw(selectedBills),
    method: chosenMethod ?? checkout?.lastMethod ?? 'card',
    issuer: chosenIssuer ?? checkout?.lastIssuer ?? null,
  };
  const billsVerdict = checkPayment(selectedBills, order);
  const issuerVerdict = checkIssuer(order.method, order.issuer);
  const getFieldStatus = (verdict: Verdict<ErrorCode, unknown>) => ({
    submitCount,
    error:
      submitCount > 0 && !verdict.ok ? describeRefusal(verdict.reason, verdict.values) : undefined,
  });

  return {
    owedBills,
    pendingBillIds,
    selectableBills,
    order,
    billsStatus: getFieldStatus(billsVerdict),
    issuerStatus: getFieldStatus(issuerVerdict),
    /** Shows each refusal beside its field, and returns whether there is none. */
    validateOrder() {
      const isValid = billsVerdict.ok && issuerVerdict.ok;
      setSubmitCount(isValid ? 0 : submitCount + 1);
      return isValid;
    },
    setMethod,
    setIssuer,
    setBillSelected: (billId: string, isSelected: boolean) =>
      setDeselectedIds((ids) =>
        isSelected ? ids.filter((id) => id !== billId) : [...ids, billId],
      ),
  };
}

export type PaymentDraft = ReturnType<typeof usePaymentDraft>;
