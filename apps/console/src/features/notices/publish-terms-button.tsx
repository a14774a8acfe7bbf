import type { Terms } from '@city-gas/contract/features/notices';
import { termsKinds } from '@city-gas/rules/notices';
import { DateInput, required, SelectInput } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { ArticleInputs, getArticleValues } from './article-inputs.tsx';
import { messages } from './messages.ts';

/** `baseVersion` fills the form with the text of an earlier version. */
export function PublishTermsButton({ baseVersion }: { baseVersion?: Terms }) {
  const t = useMessages(messages).terms;
  const navigate = useNavigate();
  return (
    <FormDialogButton
      isMainAction
      label={baseVersion ? t.revise : t.create}
      title={t.create}
      description={t.description}
      maxWidth="md"
      endpoint="POST /office/terms"
      defaultValues={{
        ...getArticleValues(baseVersion),
        kind: baseVersion?.kind ?? 'service',
        effectiveOn: '',
      }}
      buildRequest={(values) => ({ body: { ...values, effectiveOn: values.effectiveOn || null } })}
      submitLabel={t.publish}
      successMessage={t.published}
      onSuccess={() => navigate('/terms')}
    >
      <SelectInput
        source="kind"
        label={t.kind}
        choices={termsKinds.map((kind) => ({ id: kind, name: t.kinds[kind] }))}
        validate={required()}
      />
      <DateInput source="effectiveOn" label={t.effectiveOn} helperText={t.effectiveOnHint} />
      <ArticleInputs />
    </FormDialogButton>
  );
}
