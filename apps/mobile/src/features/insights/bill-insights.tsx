import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/use-is-online';
import { Banner } from '../../ui/banner';
import { QueryView } from '../../ui/query-view';
import { ComparisonSection } from './comparison-section';
import { ExplanationSection } from './explanation-section';
import { useBillInsights } from './queries';

export function BillInsights({ billId }: { billId: string }) {
  const { t } = useTranslation('insights');
  const query = useBillInsights(billId);
  // The bill's own banner already says that there is no connection.
  if (!useIsOnline()) return null;
  return (
    <QueryView query={query}>
      {({ explanation, comparisons }) => (
        <>
          {explanation.readingMethod === 'estimated' && (
            <Banner
              tone="warning"
              icon={CircleAlert}
              title={t('estimated.title')}
              message={t('estimated.message')}
            />
          )}
          <ComparisonSection comparisons={comparisons} />
          <ExplanationSection bill={explanation} />
        </>
      )}
    </QueryView>
  );
}
