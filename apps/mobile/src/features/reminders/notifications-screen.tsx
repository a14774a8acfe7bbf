import { channels } from '@city-gas/rules/outbox';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import type { PushService } from '../../device/push-service';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { List } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChannelSwitch } from './channel-switch';
import { useHasPushPermission } from './push-permission';

function PushOffBanner({ pushService }: { pushService: PushService }) {
  const { t } = useTranslation(['reminders', 'general']);
  if (useHasPushPermission(pushService) !== false) return null;
  return (
    <Banner tone="warning" icon={BellOff} title={t('pushOff.title')} message={t('pushOff.message')}>
      <Button
        variant="secondary"
        label={t('general:openSettings')}
        onPress={() => pushService.openSettings()}
      />
    </Banner>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('reminders');
  const { pushService } = useServices();
  const preferences = useApiQuery('GET /notification-preferences', {});
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {pushService ? (
        <PushOffBanner pushService={pushService} />
      ) : (
        <Banner icon={BellOff} title={t('noPush.title')} message={t('noPush.message')} />
      )}
      <QueryView query={preferences}>
        {({ items }) =>
          items.map((preference) => (
            <Section key={preference.type} title={t(`types.${preference.type}.title`)}>
              <Text variant="caption" color="textMuted">
                {t(`types.${preference.type}.description`)}
              </Text>
              <List>
                {channels.map((channel) => (
                  <ChannelSwitch key={channel} preference={preference} channel={channel} />
                ))}
              </List>
            </Section>
          ))
        }
      </QueryView>
    </Screen>
  );
}
