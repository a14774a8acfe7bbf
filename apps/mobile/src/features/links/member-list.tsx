import type { Member } from '@city-gas/contract/features/links';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { askConfirmation } from '../../ui/confirmation';
import { Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { List, ListRow } from '../../ui/rows';

function MemberRow({ customerNo, member }: { customerNo: string; member: Member }) {
  const { t } = useTranslation('links');
  const format = useFormat();
  const report = useSubmit('POST /customers/:no/members/:id/report');
  const { id, name, isSelf, isReported, linkedAt, lastPaidAt } = member;

  async function confirmReport() {
    const question = {
      title: t('members.reportTitle', { name }),
      message: t('members.reportMessage'),
      confirmLabel: t('members.reportConfirm'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) report.submit({ params: { no: customerNo, id } });
  }

  const lines = [t('members.linkedOn', { date: format.dayOf(linkedAt) })];
  if (lastPaidAt) lines.push(t('members.lastPaidOn', { date: format.dayOf(lastPaidAt) }));
  return (
    <>
      <ListRow
        title={isSelf ? t('members.self', { name }) : name}
        subtitle={lines.join('\n')}
        badge={isReported && <Badge tone="warning" label={t('members.reported')} />}
      />
      {!isSelf && !isReported && (
        <View style={{ alignItems: 'flex-start' }}>
          <SubmitButton
            variant="link"
            submission={report}
            label={t('members.report')}
            accessibleName={`${t('members.report')}: ${name}`}
            onPress={confirmReport}
          />
        </View>
      )}
    </>
  );
}

export function MemberList({ customerNo }: { customerNo: string }) {
  const { t } = useTranslation('links');
  const members = useApiQuery('GET /customers/:no/members', { params: { no: customerNo } });
  return (
    <Section title={t('members.title')}>
      <QueryView query={members}>
        {({ items }) => (
          <List>
            {items.map((member) => (
              <MemberRow key={member.id} customerNo={customerNo} member={member} />
            ))}
          </List>
        )}
      </QueryView>
    </Section>
  );
}
