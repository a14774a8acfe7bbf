import type { FieldValues } from 'react-hook-form';
import type { BoundFieldProps } from '../../forms/field';
import { TextField } from '../../forms/text-field';
import { useTextProps } from '../../ui/typography';

/** A meter reading in large, spaced digits, to be compared with the meter's wheels. */
export function ReadingField<Values extends FieldValues>(props: BoundFieldProps<Values>) {
  const { fontSize } = useTextProps('title', false).style;
  return <TextField {...props} inputMode="numeric" style={{ fontSize, letterSpacing: 4 }} />;
}
