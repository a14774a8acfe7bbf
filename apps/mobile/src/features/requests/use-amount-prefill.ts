import { useEffect } from 'react';

interface AmountForm {
  getFieldState: (name: 'amountKrw') => { isDirty: boolean };
  resetField: (name: 'amountKrw', options: { defaultValue: string }) => void;
}

/** Keeps an unedited amount equal to the balance, which comes from the cache first and may change. */
export function useAmountPrefill({ getFieldState, resetField }: AmountForm, balanceKrw: number) {
  useEffect(() => {
    if (getFieldState('amountKrw').isDirty) return;
    resetField('amountKrw', { defaultValue: balanceKrw > 0 ? String(balanceKrw) : '' });
  }, [balanceKrw, getFieldState, resetField]);
}
