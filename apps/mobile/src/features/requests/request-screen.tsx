import type { StoredFile } from '@city-gas/contract/features/files';
import type { ServiceRequest } from '@city-gas/contract/features/requests';
import { requestKindNames, requestStateNames } from '@city-gas/rules/requests';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileShare } from '../../api/use-file-share';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRequest } from './queries';
import { RequestDetails } from './request-details';
import { stateTones } from './state-tones';

function AttachmentButton({ requestId, file }: { requestId: string; file: StoredFile }) {
  const download = useFileShare('GET /requests/:id/attachments/:fileId', {
    fileName: file.name,
    mimeType: file.contentType,
  });
  return (
    <SubmitButton
      submission={download}
      variant="secondary"
      icon={Download}
      label={file.name}
      onPress={() => download.share({ params: { id: requestId, fileId: file.id } })}
    />
  );
}

/** Clears the update from Home once the author has it on screen. */
function useMarkAsSeen({ id, version, hasUnseenUpdate }: ServiceRequest): void {
  const { submit } = useSubmit('PUT /requests/:id/seen');
  useEffect(() => {
    if (hasUnseenUpdate) submit({ params: { id }, body: { version } });
  }, [id, version, hasUnseenUpdate, submit]);
}

function RequestContent({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation('requests');
  const language = useLanguage();
  const format = useFormat();
  const { id, kind, state, reply, attachments } = request;
  useMarkAsSeen(request);
  return (
    <>
      <Banner
        tone={stateTones[state]}
        title={requestStateNames[state][language]}
        message={state === 'done' ? t(`outcomes.${kind}`) : t(`progress.${state}`)}
      />
      {reply !== null && (
        <Section title={t('details.reply')}>
          <Text>{reply}</Text>
          <Text variant="caption" color="textMuted">
            {format.dateTime(request.updatedAt)}
          </Text>
        </Section>
      )}
      <RequestDetails request={request} />
      {attachments.length > 0 && (
        <Section title={t('details.attachments')}>
          {attachments.map((file) => (
            <AttachmentButton key={file.id} requestId={id} file={file} />
          ))}
        </Section>
      )}
    </>
  );
}

export function RequestScreen() {
  const { t } = useTranslation('requests');
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRequest(id);
  return (
    <Screen title={query.data ? requestKindNames[query.data.kind][language] : t('detailTitle')}>
      <QueryView query={query}>{(request) => <RequestContent request={request} />}</QueryView>
    </Screen>
  );
}
