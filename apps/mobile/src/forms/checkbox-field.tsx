import type { FieldValues } from 'react-hook-form';
import { Checkbox } from '../ui/checkbox';
import { type BoundFieldProps, UnlabelledField, useField } from './field';

export function CheckboxField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: BoundFieldProps<Values>) {
  const { value, onChange, status } = useField({ form, name });
  return (
    <UnlabelledField {...status}>
      <Checkbox label={label} description={hint} isChecked={value} onChange={onChange} />
    </UnlabelledField>
  );
}
