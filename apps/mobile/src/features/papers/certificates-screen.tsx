import type { Link } from '@city-gas/contract/features/links';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { useFormat } from '../../i18n/use-format';
import { Panel } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { Text } from '../../ui/text';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { CertificatePdfButton } from './pdf-buttons';

function LinkedCertificatesScreen({ link }: { link: Link }) {
  const { t } = useTranslation('papers');
  const format = useFormat();
  const query = useApiQuery('GET /customers/:no/certificates', { params: { no: link.customerNo } });
  return (
    <Screen title={t('certificates.title')} subtitle={getLinkLabel(link)}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <StatusMessage
              icon={FileText}
              title={t('certificates.emptyTitle')}
              message={t('certificates.emptyMessage')}
            />
          ) : (
            <>
              <Text>{t('certificates.description')}</Text>
              {items.map(({ year, totalKrw }) => (
                <Panel key={year}>
                  <DetailRow
                    label={t('certificates.total', { year })}
                    value={format.won(totalKrw)}
                  />
                  <CertificatePdfButton customerNo={link.customerNo} year={year} />
                </Panel>
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CertificatesScreen() {
  const { t } = useTranslation('papers');
  return (
    <RequireLink title={t('certificates.title')}>
      {(link) => <LinkedCertificatesScreen link={link} />}
    </RequireLink>
  );
}
