import type { OfficeRequestDetail } from '@city-gas/contract/features/requests';
import { requestKindNames } from '@city-gas/rules/requests';
import { Stack, Typography } from '@mui/material';
import { useParams } from 'react-router-dom';
import { buildUrl } from '../../api/client.ts';
import { useApiQuery } from '../../api/hooks.ts';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { CustomerLink, PhoneLink } from '../../ui/fields.tsx';
import { FileImage, FileLink } from '../../ui/files.tsx';
import { DetailPanel, Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { KindDetails } from './kind-details.tsx';
import { messages } from './messages.ts';
import { RequestDecisions } from './request-decisions.tsx';
import { RequestStateBadge } from './request-state-badge.tsx';

function Attachments({ request }: { request: OfficeRequestDetail }) {
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'start', gap: 1.5 }}>
      {request.attachments.map(({ id: fileId, name, contentType }) => {
        const url = buildUrl('GET /office/customers/:no/requests/:id/attachments/:fileId', {
          params: { no: request.customerNo, id: request.id, fileId },
        });
        return contentType === 'image/jpeg' ? (
          <FileImage key={fileId} url={url} label={name} height={240} />
        ) : (
          <FileLink key={fileId} url={url} label={name} />
        );
      })}
    </Stack>
  );
}

function RequestContent({ request }: { request: OfficeRequestDetail }) {
  const t = useMessages(messages);
  const format = useFormat();
  const { customerNo, contractId, payerName, authorName, authorPhone } = request;
  return (
    <>
      <DetailPanel
        details={[
          { label: t.state, value: <RequestStateBadge state={request.state} /> },
          {
            label: t.customerNo,
            value: (
              <CustomerLink customerNo={customerNo} name={payerName} contractId={contractId} />
            ),
          },
          { label: t.author, value: authorName ?? t.deletedAuthor },
          { label: t.phone, value: authorPhone && <PhoneLink phone={authorPhone} /> },
          { label: t.createdAt, value: format.dateTime(request.createdAt) },
        ]}
      />
      <KindDetails request={request} />
      {request.body && (
        <Section title={t.body}>
          <Typography sx={{ whiteSpace: 'pre-wrap' }}>{request.body}</Typography>
        </Section>
      )}
      {request.attachments.length > 0 && (
        <Section title={t.attachments}>
          <Attachments request={request} />
        </Section>
      )}
      {request.reply && (
        <Section title={t.reply}>
          <Typography sx={{ whiteSpace: 'pre-wrap' }}>{request.reply}</Typography>
        </Section>
      )}
    </>
  );
}

export function RequestPage() {
  const t = useMessages(messages);
  const language = useLanguage();
  const { id = '' } = useParams();
  const query = useApiQuery('GET /office/requests/:id', { params: { id } });
  return (
    <Page
      title={query.data ? requestKindNames[query.data.kind][language] : t.title}
      listPath="/requests"
      actions={query.data && <RequestDecisions request={query.data} />}
    >
      <QueryView query={query}>{(request) => <RequestContent request={request} />}</QueryView>
    </Page>
  );
}
