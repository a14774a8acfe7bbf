import type { Link } from '@city-gas/contract/features/links';
import { MAX_NICKNAME_LENGTH } from '@city-gas/rules/links';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { createOptionalTextSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { selectCustomerNo } from '../../session';
import { Badge } from '../../ui/badge';
import { askConfirmation } from '../../ui/confirmation';
import { Column, Panel } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow } from '../../ui/rows';
import { goBack, Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { toast } from '../../ui/toast';
import { getLinkName } from './link-label';
import { MemberList } from './member-list';
import { useLinks } from './queries';

function LinkSettings({ link }: { link: Link }) {
  const { t } = useTranslation('links');
  const params = { no: link.customerNo };
  const form = useAppForm({
    defaultValues: { nickname: link.nickname ?? '' },
    schemas: { nickname: createOptionalTextSchema(MAX_NICKNAME_LENGTH) },
  });
  const renaming = useSubmit('PATCH /links/:no', {
    form,
    onSuccess: () => toast.success(t('nickname.saved')),
  });
  const defaulting = useSubmit('PUT /links/:no/default', {
    onSuccess: () => selectCustomerNo(null),
  });
  const removal = useSubmit('DELETE /links/:no', { onSuccess: goBack });

  async function confirmRemoval() {
    const question = {
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) removal.submit({ params });
  }

  return (
    <Screen
      title={getLinkName(link)}
      subtitle={link.address}
      footer={
        form.formState.isDirty && (
          <SubmitButton
            submission={renaming}
            label={t('nickname.save')}
            onPress={form.handleSubmit((body) => renaming.submit({ params, body }))}
          />
        )
      }
    >
      <Panel>
        <DetailRow label={t('customerNo')} value={link.customerNo} />
        <DetailRow label={t('payerName')} value={link.payerName} />
        {link.isDefault && <Badge tone="success" label={t('default')} />}
      </Panel>
      <TextField
        form={form}
        name="nickname"
        label={t('nickname.label')}
        hint={t('nickname.hint')}
      />
      <MemberList customerNo={link.customerNo} />
      <Column>
        {!link.isDefault && (
          <SubmitButton
            variant="secondary"
            submission={defaulting}
            label={t('makeDefault')}
            onPress={() => defaulting.submit({ params })}
          />
        )}
        <SubmitButton
          variant="link"
          submission={removal}
          label={t('remove.button')}
          onPress={confirmRemoval}
        />
      </Column>
    </Screen>
  );
}

export function LinkScreen() {
  const { t } = useTranslation(['links', 'general']);
  const { no } = useLocalSearchParams<{ no: string }>();
  const links = useLinks();
  const link = links.data?.items.find(({ customerNo }) => customerNo === no);
  if (link) return <LinkSettings link={link} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={links}>
        {() => <StatusMessage title={t('general:errors.notLinked')} />}
      </QueryView>
    </Screen>
  );
}
