import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, spacing, useColors } from './theme';
import { type Tone, tones } from './tones';

/** A status as a word and an icon, so that it never depends on colour alone. */
export function Badge({
  label,
  tone,
  icon = tones[tone].icon,
}: {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}) {
  const colors = useColors();
  const { color, tint } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
        <Icon icon={icon} color={color} size={18} />
        <Text variant="caption" color={color} isBold>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: 2,
    paddingHorizontal: spacing.small,
    borderRadius: radius.small,
  },
});
