import type { Link } from '@city-gas/contract/features/links';
import { router } from 'expo-router';
import LinkIcon from 'lucide-react-native/icons/link';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { useLinks, useSelectedLink } from './queries';

/** Renders a screen for the selected number, or offers to link one. */
export function RequireLink({
  title,
  children,
}: {
  title: string;
  children: (link: Link) => ReactNode;
}) {
  const { t } = useTranslation('links');
  const links = useLinks();
  const link = useSelectedLink();
  if (link) return <Fragment key={link.customerNo}>{children(link)}</Fragment>;
  return (
    <Screen
      title={title}
      footer={
        links.data && <Button label={t('linkNumber')} onPress={() => router.push('/links/new')} />
      }
    >
      <QueryView query={links}>
        {() => (
          <StatusMessage icon={LinkIcon} title={t('empty.title')} message={t('empty.message')} />
        )}
      </QueryView>
    </Screen>
  );
}
