import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { endSession } from '../../session';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirmation';

export function SignOutButtons() {
  const { t } = useTranslation('accounts');
  const submission = useSubmit('POST /auth/logout', { onSuccess: endSession });

  /** Wipes this device although the server could not revoke the token and unbind push. */
  async function signOutLocally() {
    const question = {
      title: t('signOut.anyway'),
      message: t('signOut.anywayMessage'),
      confirmLabel: t('signOut.submit'),
    };
    if (await askConfirmation(question)) endSession();
  }

  return (
    <>
      <SubmitButton
        variant="secondary"
        icon={LogOut}
        submission={submission}
        label={t('signOut.submit')}
        onPress={() => submission.submit({})}
      />
      {submission.error && (
        <Button variant="link" label={t('signOut.anyway')} onPress={signOutLocally} />
      )}
    </>
  );
}
