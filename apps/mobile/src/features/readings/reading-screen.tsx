import type { Link } from '@city-gas/contract/features/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { goHome, Screen } from '../../ui/screen';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { useMeterStatus } from './queries';
import { ReadingForm } from './reading-form';
import { ReadingSummary } from './reading-summary';
import { RelatedLinks } from './related-links';
import { WindowStatus } from './window-status';

function LinkedReadingScreen({ link }: { link: Link }) {
  const { t } = useTranslation(['readings', 'general']);
  const query = useMeterStatus(link.customerNo);
  const [isCorrecting, setIsCorrecting] = useState(false);

  if (query.data?.refusal === null && (isCorrecting || query.data.reading?.state !== 'submitted')) {
    return <ReadingForm link={link} meter={query.data} onSent={() => setIsCorrecting(false)} />;
  }
  return (
    <Screen
      title={t('title')}
      subtitle={getLinkLabel(link)}
      relatedLinks={query.data && <RelatedLinks link={link} />}
      footer={query.data && <Button label={t('general:goHome')} onPress={goHome} />}
    >
      <QueryView query={query}>
        {(meter) => (
          <>
            <WindowStatus meter={meter} />
            {meter.reading && <ReadingSummary reading={meter.reading} />}
            {meter.refusal === null && (
              <Button
                variant="secondary"
                label={t('status.correct')}
                onPress={() => setIsCorrecting(true)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function ReadingScreen() {
  const { t } = useTranslation('readings');
  return (
    <RequireLink title={t('title')}>{(link) => <LinkedReadingScreen link={link} />}</RequireLink>
  );
}
