import type { Article } from '@city-gas/rules/notices';
import { required, TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

export function getArticleValues(article?: Article) {
  return {
    title: article?.title ?? '',
    body: article?.body ?? '',
    titleEn: article?.titleEn ?? '',
    bodyEn: article?.bodyEn ?? '',
  };
}

export function ArticleInputs() {
  const t = useMessages(messages);
  return (
    <>
      <TextInput source="title" label={t.title} validate={required()} />
      <TextInput
        source="body"
        label={t.body}
        validate={required()}
        multiline
        minRows={6}
        maxRows={16}
      />
      <TextInput source="titleEn" label={t.titleEn} />
      <TextInput
        source="bodyEn"
        label={t.bodyEn}
        helperText={t.translationHint}
        multiline
        minRows={3}
        maxRows={16}
      />
    </>
  );
}
