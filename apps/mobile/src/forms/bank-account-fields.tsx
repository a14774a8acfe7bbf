import { type BankCode, bankCodes, bankNames, parseAccountNo } from '@city-gas/rules/banks';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/language';
import type { BoundFieldProps } from './field';
import { createRuleSchema, createTextSchema, requiredChoiceSchema } from './schemas';
import { SelectField } from './select-field';
import { TextField } from './text-field';

interface BankAccountValues extends FieldValues {
  bank: BankCode | null;
  accountNo: string;
  holderName: string;
}

export const bankAccountSchemas = {
  bank: requiredChoiceSchema,
  accountNo: createRuleSchema(parseAccountNo),
  holderName: createTextSchema(MAX_NAME_LENGTH),
};

export function BankAccountFields<Values extends BankAccountValues>({
  form,
}: Pick<BoundFieldProps<Values>, 'form'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const bindField = (name: keyof typeof bankAccountSchemas) => ({
    form,
    name: name as Path<Values>,
    label: t(`bankAccount.${name}`),
  });
  return (
    <>
      <SelectField
        {...bindField('bank')}
        choices={bankCodes.map((code) => ({ value: code, label: bankNames[code][language] }))}
      />
      <TextField {...bindField('accountNo')} inputMode="numeric" autoComplete="off" />
      <TextField {...bindField('holderName')} />
    </>
  );
}
