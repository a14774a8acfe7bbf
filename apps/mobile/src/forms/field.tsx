import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { useScrollIntoView } from '../ui/scroll-area';
import { Text } from '../ui/text';
import { spacing } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  const ref = useScrollIntoView(Boolean(message));
  if (!message) return null;
  return (
    <View
      ref={ref}
      role="alert"
      style={[layout.row, { gap: spacing.small, paddingBottom: spacing.small }]}
    >
      <Icon icon={CircleAlert} color="danger" size={20} />
      <Text variant="caption" color="danger" isBold style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
}

export interface BoundFieldProps<Values extends FieldValues> extends FieldProps {
  form: { control: Control<Values> };
  name: Path<Values>;
}

interface FieldStatus {
  error?: string;
  /** A change scrolls to `error` and announces it again. */
  submitCount?: number;
  /** Receives the focus if this is the form's first invalid field. */
  ref?: Ref<ComponentRef<typeof View>>;
}

/** Binds a control to its form. Spread `status` on the control's `Field`. */
export function useField<Values extends FieldValues>({
  form,
  name,
}: Pick<BoundFieldProps<Values>, 'form' | 'name'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control: form.control, name });
  const status = { ref, error: fieldState.error?.message, submitCount: formState.submitCount };
  return { value, onChange, onBlur, status };
}

/** A control with its error below. */
export function UnlabelledField({
  error,
  submitCount,
  ref,
  children,
}: FieldStatus & { children: ReactNode }) {
  return (
    <View ref={ref} tabIndex={ref ? -1 : undefined} style={{ gap: spacing.small }}>
      {children}
      <FieldError key={submitCount} message={error} />
    </View>
  );
}

/** A control with its label above and its error below. */
export function Field({
  label,
  hint,
  children,
  ...status
}: FieldProps & FieldStatus & { children: ReactNode }) {
  return (
    <UnlabelledField {...status}>
      <View>
        <Text isBold>{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </UnlabelledField>
  );
}
