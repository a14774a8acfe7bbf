import { MAX_LINK_COUNT } from '@city-gas/rules/links';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { getLinkName } from './link-label';
import { useLinks } from './queries';
import { RequireLink } from './require-link';

export function LinksScreen() {
  const { t } = useTranslation('links');
  const links = useLinks().data?.items ?? [];
  return (
    <RequireLink title={t('title')}>
      {() => (
        <Screen
          title={t('title')}
          subtitle={t('limit', { maxCount: MAX_LINK_COUNT })}
          footer={
            links.length < MAX_LINK_COUNT && (
              <Button label={t('linkNumber')} onPress={() => router.push('/links/new')} />
            )
          }
        >
          <List>
            {links.map((link) => (
              <ListRow
                key={link.customerNo}
                title={getLinkName(link)}
                value={link.customerNo}
                subtitle={link.address}
                badge={
                  <>
                    {link.isDefault && <Badge tone="success" label={t('default')} />}
                    {link.hasEnded && <Badge tone="neutral" label={t('ended')} />}
                  </>
                }
                onPress={() => router.push(`/links/${link.customerNo}`)}
              />
            ))}
          </List>
        </Screen>
      )}
    </RequireLink>
  );
}
