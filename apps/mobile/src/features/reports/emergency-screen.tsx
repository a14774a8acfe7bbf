import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Shovel from 'lucide-react-native/icons/shovel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton, EmergencyCallButton } from '../../ui/call-button';
import { layout, Panel, Section } from '../../ui/layout';
import { List, ListRow, RowText } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const FIRE_SERVICE_PHONE = '119';
const safetySteps = ['closeValves', 'ventilate', 'avoidSparks', 'callOutside'] as const;

/** Loads nothing, so it works signed out and offline. */
export function EmergencyScreen() {
  const { t } = useTranslation('reports');
  return (
    <Screen title={t('title')} footer={<EmergencyCallButton />} isFooterFirst>
      <Panel style={{ gap: spacing.medium }}>
        <Text variant="heading" headingLevel={2}>
          {t('stepsTitle')}
        </Text>
        {safetySteps.map((step, index) => (
          <View key={step} accessible style={[layout.row, { alignItems: 'flex-start' }]}>
            <Text
              variant="title"
              color="danger"
              style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}
            >
              {index + 1}
            </Text>
            <RowText title={t(`steps.${step}.title`)} subtitle={t(`steps.${step}.detail`)} />
          </View>
        ))}
      </Panel>
      <CallButton label={t('fireCall')} phone={FIRE_SERVICE_PHONE} />
      <Section title={t('otherTitle')}>
        <List>
          <ListRow
            icon={MessageSquareWarning}
            title={t('gasSmell.title')}
            onPress={() => router.push('/emergency/smell')}
          />
          <ListRow
            icon={Shovel}
            title={t('digging.title')}
            onPress={() => router.push('/emergency/digging')}
          />
          <ListRow icon={MapPin} title={t('findCentre')} onPress={() => router.push('/centres')} />
        </List>
      </Section>
    </Screen>
  );
}
