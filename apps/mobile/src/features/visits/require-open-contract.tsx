import type { Link } from '@city-gas/contract/features/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';

/** Like `RequireLink`, and also stops a booking for an ended contract before its first step. */
export function RequireOpenContract({
  title,
  children,
}: {
  title: string;
  children: (link: Link) => ReactNode;
}) {
  const { t } = useTranslation(['visits', 'general']);
  return (
    <RequireLink title={title}>
      {(link) =>
        link.hasEnded ? (
          <Screen title={title} subtitle={getLinkLabel(link)}>
            <StatusMessage title={t('general:errors.contractEnded')} message={t('switchNumber')} />
          </Screen>
        ) : (
          children(link)
        )
      }
    </RequireLink>
  );
}
