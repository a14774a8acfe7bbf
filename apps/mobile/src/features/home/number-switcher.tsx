import type { Home } from '@city-gas/contract/features/home';
import type { Link } from '@city-gas/contract/features/links';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectCustomerNo } from '../../session';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, layout, useIsNarrow } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { sizes, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getLinkLabel, getLinkName } from '../links/link-label';
import { useLinks } from '../links/queries';

export function NumberSwitcher({
  selectedLink,
  homeLinks,
}: {
  selectedLink: Link;
  homeLinks: Home['links'];
}) {
  const { t } = useTranslation(['home', 'links']);
  const colors = useColors();
  const links = useLinks().data?.items ?? [];
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  const doesOtherNeedAttention = homeLinks.some(
    (link) => link.customerNo !== selectedLink.customerNo && link.priorityKind !== 'currentBill',
  );

  function renderBadge({ customerNo, hasEnded }: Link) {
    const kind = homeLinks.find((link) => link.customerNo === customerNo)?.priorityKind;
    if (kind && kind !== 'currentBill') {
      return (
        <Badge
          tone={kind === 'overdueBill' ? 'danger' : 'warning'}
          label={t(`attention.${kind}`)}
        />
      );
    }
    return hasEnded && <Badge tone="neutral" label={t('links:ended')} />;
  }

  function switchNumber(customerNo: string) {
    selectCustomerNo(customerNo);
    setIsOpen(false);
  }

  function openLinks() {
    setIsOpen(false);
    router.push('/links');
  }

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        accessibilityHint={t('switcher.title')}
        onPress={() => setIsOpen(true)}
        style={[
          layout.row,
          layout.control,
          {
            minHeight: sizes.target,
            paddingVertical: spacing.small,
            borderWidth: 0,
            backgroundColor: colors.background,
          },
        ]}
      >
        <Column gap="tiny" style={layout.fill}>
          <Text>{getLinkLabel(selectedLink, isNarrow ? '\n' : undefined)}</Text>
          {doesOtherNeedAttention && (
            <Badge tone="warning" label={t('switcher.otherNeedsAttention')} />
          )}
        </Column>
        <Icon icon={ChevronDown} />
      </Touchable>
      <Sheet title={t('switcher.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup
          label={t('switcher.title')}
          choices={links.map((link) => ({
            value: link.customerNo,
            label: getLinkName(link),
            description: `${link.customerNo}\n${link.address}`,
            badge: renderBadge(link),
          }))}
          value={selectedLink.customerNo}
          onChange={switchNumber}
        />
        <Button variant="secondary" label={t('links:title')} onPress={openLinks} />
      </Sheet>
    </>
  );
}
