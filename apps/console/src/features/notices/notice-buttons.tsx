import type { Notice } from '@city-gas/contract/features/notices';
import { getSeoulDate, getSeoulInstant } from '@city-gas/rules/calendar';
import { DateInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { ArticleInputs, getArticleValues } from './article-inputs.tsx';
import { messages } from './messages.ts';

const getPublicationTime = (date: string) => (date ? getSeoulInstant(date).toISOString() : null);

export function CreateNoticeButton() {
  const t = useMessages(messages).notices;
  return (
    <FormDialogButton
      isMainAction
      label={t.create}
      title={t.create}
      maxWidth="md"
      endpoint="POST /office/notices"
      defaultValues={{ ...getArticleValues(), publishOn: '' }}
      buildRequest={({ publishOn, ...article }) => ({
        body: { ...article, publishedAt: getPublicationTime(publishOn) },
      })}
      submitLabel={t.publish}
      successMessage={t.created}
    >
      <DateInput source="publishOn" label={t.publishOn} helperText={t.publishOnHint} />
      <ArticleInputs />
    </FormDialogButton>
  );
}

export function EditNoticeButton({ notice }: { notice: Notice }) {
  const t = useMessages(messages).notices;
  const currentDate = getSeoulDate(new Date(notice.publishedAt));
  return (
    <FormDialogButton
      label={t.edit}
      title={t.editTitle}
      maxWidth="md"
      endpoint="PATCH /office/notices/:id"
      defaultValues={{
        ...getArticleValues(notice),
        publishOn: currentDate,
        version: notice.version,
      }}
      buildRequest={({ publishOn, ...article }) => ({
        params: { id: notice.id },
        body: {
          ...article,
          publishedAt: publishOn === currentDate ? null : getPublicationTime(publishOn),
        },
      })}
      submitLabel={t.save}
      successMessage={t.saved}
    >
      <DateInput source="publishOn" label={t.publishOn} />
      <ArticleInputs />
    </FormDialogButton>
  );
}

export function DeleteNoticeButton({ notice }: { notice: Notice }) {
  const t = useMessages(messages).notices;
  return (
    <FormDialogButton
      isDestructive
      label={t.remove}
      title={t.removeTitle}
      description={notice.title}
      endpoint="DELETE /office/notices/:id"
      defaultValues={{}}
      buildRequest={() => ({ params: { id: notice.id } })}
      submitLabel={t.remove}
      successMessage={t.removed}
    />
  );
}
