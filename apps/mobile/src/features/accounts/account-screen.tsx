import { formatPhone } from '@city-gas/rules/format';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { Panel } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow, List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { SignOutButtons } from './sign-out-buttons';

export function AccountScreen() {
  const { t } = useTranslation('accounts');
  const query = useApiQuery('GET /me', {}, { isPersisted: true });
  return (
    <Screen title={t('title')} footer={<SignOutButtons />}>
      <QueryView query={query}>
        {(account) => (
          <Panel>
            <DetailRow label={t('name')} value={account.name} />
            <DetailRow label={t(`loginIdOf.${account.source}`)} value={account.loginId} />
            <DetailRow
              label={t('phone')}
              value={account.phone ? formatPhone(account.phone) : t('noPhone')}
            />
          </Panel>
        )}
      </QueryView>
      <List>
        <ListRow
          icon={Smartphone}
          title={t('changePhone.title')}
          onPress={() => router.push('/account/phone')}
        />
        <ListRow
          icon={KeyRound}
          title={t('changePassword.title')}
          onPress={() => router.push('/account/password')}
        />
        <ListRow
          icon={UserRoundX}
          title={t('deleteAccount')}
          onPress={() => router.push('/delete-account')}
        />
      </List>
    </Screen>
  );
}
