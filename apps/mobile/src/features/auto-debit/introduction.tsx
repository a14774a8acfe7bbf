import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui/layout';
import { List, ListRow } from '../../ui/rows';
import { Text } from '../../ui/text';

const topics = [
  { name: 'account', icon: Landmark },
  { name: 'approval', icon: Clock },
  { name: 'debit', icon: CalendarCheck },
  { name: 'cancellation', icon: Undo2 },
] as const;

export function Introduction() {
  const { t } = useTranslation('autoDebit');
  return (
    <>
      <Panel>
        <Text variant="heading" headingLevel={2}>
          {t('intro.title')}
        </Text>
        <Text color="textMuted">{t('intro.message')}</Text>
      </Panel>
      <List>
        {topics.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.detail`)}
          />
        ))}
      </List>
    </>
  );
}
