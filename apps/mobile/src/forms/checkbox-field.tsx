import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../ui/checkbox';
import { type BoundFieldProps, FieldError } from './field';

export function CheckboxField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: BoundFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View>
      <Checkbox
        label={label}
        description={hint}
        isChecked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
