import { type FieldValues, useController } from 'react-hook-form';
import { type Choice, RadioGroup } from '../ui/radio-group';
import { type BoundFieldProps, Field } from './field';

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
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <RadioGroup {...groupProps} label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
