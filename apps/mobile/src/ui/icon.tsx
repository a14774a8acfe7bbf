import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 24,
}: {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
