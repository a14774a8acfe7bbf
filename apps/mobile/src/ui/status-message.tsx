import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, spacing, useColors } from './theme';
import { type Tone, tones } from './tones';

interface StatusMessageProps {
  tone?: Tone;
  icon?: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

/** A centred message for an empty list, a failure or the result of an action. */
export function StatusMessage({
  tone = 'neutral',
  icon = tones[tone].icon,
  title,
  message,
  children,
}: StatusMessageProps) {
  const colors = useColors();
  return (
    <Column gap="gutter" style={styles.container}>
      <View style={[styles.iconPlate, { backgroundColor: colors[tones[tone].tint] }]}>
        <Icon icon={icon} color={tones[tone].color} size={36} />
      </View>
      <Column role="status" gap="tiny">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.gutter },
  iconPlate: { alignSelf: 'center', padding: spacing.gutter, borderRadius: radius.large },
});
