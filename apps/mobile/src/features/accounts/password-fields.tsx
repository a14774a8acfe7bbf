import { MIN_PASSWORD_LENGTH, parseNewPassword } from '@city-gas/rules/passwords';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { string } from 'yup';
import { describeRefusal } from '../../api/errors';
import type { BoundFieldProps } from '../../forms/field';
import { createRuleSchema } from '../../forms/schemas';
import { TextField } from '../../forms/text-field';

type PasswordFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & TextInputProps;

export const currentPasswordSchema = string().required(() => describeRefusal('required'));
export const newPasswordSchema = createRuleSchema(parseNewPassword);

export function CurrentPasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
) {
  return <TextField secureTextEntry autoComplete="current-password" {...props} />;
}

export function NewPasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const { t } = useTranslation('accounts');
  const hint = t('newPasswordHint', { minLength: MIN_PASSWORD_LENGTH });
  return <TextField secureTextEntry autoComplete="new-password" hint={hint} {...props} />;
}
