import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildSettings } from '../../build-settings';
import { useLanguage } from '../../i18n/language';
import { Icon } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function HomeToolbar() {
  const { t } = useTranslation('home');
  const language = useLanguage();
  return (
    <View style={[layout.row, { gap: spacing.small, marginBottom: -spacing.medium }]}>
      <Icon icon={Flame} color="accent" />
      <Text isBold headingLevel={1} maxScale={1.3} style={layout.fill}>
        {buildSettings.supplierName[language]}
      </Text>
      <Touchable
        onPress={() => router.push('/menu')}
        style={[layout.row, { gap: spacing.tiny, minHeight: sizes.target }]}
      >
        <Icon icon={Menu} />
        <Text isBold maxScale={1.3}>
          {t('menu.title')}
        </Text>
      </Touchable>
    </View>
  );
}
