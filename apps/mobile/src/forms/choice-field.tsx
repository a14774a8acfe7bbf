import type { FieldValues } from 'react-hook-form';
import { type Choice, RadioGroup } from '../ui/radio-group';
import { type BoundFieldProps, Field, useField } from './field';

interface ChoiceFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  choices: readonly Choice<string>[];
  columnCount?: number;
}

/** One of a few choices, all visible. For a long list use `SelectField`. */
export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...groupProps
}: ChoiceFieldProps<Values>) {
  const { value, onChange, status } = useField({ form, name });
  return (
    <Field label={label} hint={hint} {...status}>
      <RadioGroup {...groupProps} label={label} value={value} onChange={onChange} />
    </Field>
  );
}
