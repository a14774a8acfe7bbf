import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/rows';

const guestItems = [
  { name: 'emergency', icon: Siren },
  { name: 'centres', icon: Headset },
  { name: 'notices', icon: Megaphone },
  { name: 'terms', icon: ScrollText },
] as const;

export function GuestMenu() {
  const { t } = useTranslation('accounts');
  return (
    <Section title={t('guest.title')}>
      <List>
        {guestItems.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`guest.${name}`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </List>
    </Section>
  );
}
