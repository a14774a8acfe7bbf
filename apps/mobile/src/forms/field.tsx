import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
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
    <View ref={ref} role="alert" style={[layout.row, { gap: spacing.small }]}>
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

/** A control with its label above and its error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }) {
  return (
    <View style={{ gap: spacing.small }}>
      <View>
        <Text isBold>{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
