import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { buildSettings } from '../../build-settings';
import { List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SignOutButtons } from '../accounts/sign-out-buttons';

const menuItems = [
  { name: 'links', icon: House, path: '/links' },
  { name: 'payments', icon: ReceiptText, path: '/payments' },
  { name: 'moving', icon: Truck, path: '/moving' },
  { name: 'notifications', icon: Bell, path: '/notifications' },
  { name: 'account', icon: UserRound, path: '/account' },
  { name: 'centres', icon: Headset, path: '/centres' },
  { name: 'notices', icon: Megaphone, path: '/notices' },
  { name: 'terms', icon: ScrollText, path: '/terms' },
  { name: 'language', icon: Globe, path: '/language' },
] as const;

export function MenuScreen() {
  const { t } = useTranslation('home');
  return (
    <Screen title={t('menu.title')} footer={<SignOutButtons />}>
      <List>
        {menuItems.map(({ name, icon, path }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`menu.${name}`)}
            onPress={() => router.push(path)}
          />
        ))}
      </List>
      <Text variant="caption" color="textMuted">
        {t('menu.version', { version: buildSettings.version })}
      </Text>
    </Screen>
  );
}
