import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { spacing } from './theme';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const usePendingQuestion = create<(Question & { resolve: (isConfirmed: boolean) => void }) | null>(
  () => null,
);

/** Asks in a sheet. Do not call it while another sheet is open: iOS presents one modal at a time. */
export function askConfirmation(question: Question): Promise<boolean> {
  usePendingQuestion.getState()?.resolve(false);
  return new Promise((resolve) => usePendingQuestion.setState({ ...question, resolve }, true));
}

/** Rendered once, at the root. */
export function ConfirmationSheet() {
  const { t } = useTranslation();
  const question = usePendingQuestion();
  if (!question) return null;

  const answerQuestion = (isConfirmed: boolean) => {
    usePendingQuestion.setState(null, true);
    question.resolve(isConfirmed);
  };

  return (
    <Sheet isOpen title={question.title} onClose={() => answerQuestion(false)}>
      {question.message ? (
        <Text style={{ marginBottom: spacing.small }}>{question.message}</Text>
      ) : null}
      <Button
        variant={question.isDestructive ? 'danger' : 'primary'}
        label={question.confirmLabel}
        onPress={() => answerQuestion(true)}
      />
      <Button
        variant="secondary"
        label={question.cancelLabel ?? t('goBack')}
        onPress={() => answerQuestion(false)}
      />
    </Sheet>
  );
}
