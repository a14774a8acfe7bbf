import type { Checkout } from '@city-gas/contract/features/pay';
import { isPayable } from '@city-gas/rules/bills';
import {
  type CardIssuer,
  checkIssuer,
  checkPayment,
  type PaymentMethod,
  sumOwedKrw,
} from '@city-gas/rules/pay';
import { useState } from 'react';

/**
 * The customer's choices on the Pay screen. Only departures from the defaults are stored, so the
 * selection, the total and the remembered method follow `checkout` when it refreshes.
 */
export function usePaymentDraft(checkout: Checkout | undefined) {
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const [chosenMethod, setMethod] = useState<PaymentMethod>();
  const [chosenIssuer, setIssuer] = useState<CardIssuer>();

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
  const verdicts = [checkPayment(selectedBills, order), checkIssuer(order.method, order.issuer)];

  return {
    owedBills,
    pendingBillIds,
    selectableBills,
    order,
    refusal: verdicts.find((verdict) => !verdict.ok),
    setMethod,
    setIssuer,
    setBillSelected: (billId: string, isSelected: boolean) =>
      setDeselectedIds((ids) =>
        isSelected ? ids.filter((id) => id !== billId) : [...ids, billId],
      ),
  };
}

export type PaymentDraft = ReturnType<typeof usePaymentDraft>;
