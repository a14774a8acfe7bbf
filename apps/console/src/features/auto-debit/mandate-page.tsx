import { bankNames } from '@city-gas/rules/banks';
import { useParams } from 'react-router-dom';
import { useApiQuery } from '../../api/hooks.ts';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { CustomerLink } from '../../ui/fields.tsx';
import { DetailPanel, Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { MandateDecisions, MandateState } from './mandate-state.tsx';
import { messages } from './messages.ts';

export function MandatePage() {
  const t = useMessages(messages);
  const language = useLanguage();
  const format = useFormat();
  const { id = '' } = useParams();
  const query = useApiQuery('GET /office/auto-debits/:id', { params: { id } });
  return (
    <Page
      title={t.detailTitle}
      listPath="/auto-debits"
      description={t.detailDescription}
      actions={query.data && <MandateDecisions mandate={query.data} />}
    >
      <QueryView query={query}>
        {(mandate) => (
          <>
            <DetailPanel
              details={[
                {
                  label: t.customerNo,
                  value: (
                    <CustomerLink
                      customerNo={mandate.customerNo}
                      name={mandate.payerName}
                      contractId={mandate.contractId}
                    />
                  ),
                },
                { label: t.bank, value: `${bankNames[mandate.bank][language]} (${mandate.bank})` },
                { label: t.accountNo, value: mandate.accountNo },
                { label: t.holder, value: mandate.holderName },
                { label: t.birthDate, value: mandate.birthDate },
                { label: t.state, value: <MandateState mandate={mandate} /> },
              ]}
            />
            <Section title={t.consent}>
              <DetailPanel
                details={[
                  { label: t.applicant, value: mandate.applicantName },
                  { label: t.requestedAt, value: format.dateTime(mandate.requestedAt) },
                  { label: t.termsVersion, value: mandate.termsVersion },
                  { label: t.applicantIp, value: mandate.applicantIp },
                ]}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}
