import { formatUsage } from '@city-gas/rules/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { spacing } from '../../ui/theme';

/** The usage that the typed reading implies. */
export function UsageLine({ usageM3, children }: { usageM3: number; children: ReactNode }) {
  const { t } = useTranslation('readings');
  return (
    <Panel aria-live="polite" style={{ padding: spacing.medium }}>
      <DetailRow label={t('usage')} value={formatUsage(usageM3)} />
      {children}
    </Panel>
  );
}
