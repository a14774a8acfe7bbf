import { PasswordInput, required } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { useMessages } from '../../i18n/messages.ts';
import { credentialMessages } from './credential-messages.ts';

export function NewPasswordInputs() {
  const t = useMessages(credentialMessages);
  const validateRepetition = (value: string, values: FieldValues) =>
    value === values.newPassword ? undefined : t.passwordsDiffer;
  return (
    <>
      <PasswordInput
        source="newPassword"
        label={t.newPassword}
        helperText={t.newPasswordHint}
        autoComplete="new-password"
        validate={required()}
      />
      <PasswordInput
        source="repeatedPassword"
        label={t.repeatPassword}
        autoComplete="new-password"
        validate={[required(), validateRepetition]}
      />
    </>
  );
}
