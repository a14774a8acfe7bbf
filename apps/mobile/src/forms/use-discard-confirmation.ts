import { usePreventRemove } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../ui/confirmation';

/**
 * Asks before the screen is left while `isDirty`, which `resetValues` must make false. Returns a
 * function that allows leaving at once, without waiting for the next render.
 */
export function useDiscardConfirmation(isDirty: boolean, resetValues: () => void): () => void {
  const { t } = useTranslation();
  return usePreventRemove(isDirty, async ({ repeat }) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    };
    if (!(await askConfirmation(question))) return;
    resetValues();
    repeat();
  });
}
