import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { buildSettings } from '../build-settings';
import { useLanguage } from '../i18n/language';
import { Icon } from './icon';
import { layout, useHasLargeText } from './layout';
import { Text } from './text';
import { sizes, spacing } from './theme';
import { Touchable } from './touchable';

/** The first line of the faceplate: the supplier's name as the level 1 heading, and one action. */
export function BrandBar({
  action,
}: {
  action: { icon: LucideIcon; label: string; onPress: () => void };
}) {
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[layout.row, { gap: spacing.small, marginBottom: -spacing.medium }]}>
      {!hasLargeText && <Icon icon={Flame} color="accent" />}
      <Text isBold headingLevel={1} maxScale={1.3} style={layout.fill}>
        {buildSettings.supplierName[language]}
      </Text>
      <Touchable
        onPress={action.onPress}
        style={[layout.row, { gap: spacing.tiny, minHeight: sizes.target }]}
      >
        <Icon icon={action.icon} />
        <Text isBold maxScale={1.3}>
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}
