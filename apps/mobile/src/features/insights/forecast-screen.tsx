import type { EstimateFacts } from '@city-gas/contract/features/insights';
import type { Link } from '@city-gas/contract/features/links';
import { checkReadingInput } from '@city-gas/rules/readings-value';
import Calculator from 'lucide-react-native/icons/calculator';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../api/errors';
import { useAppForm } from '../../forms/use-app-form';
import { Banner } from '../../ui/banner';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { MeterPicture } from '../readings/meter-picture';
import { PreviousReading } from '../readings/previous-reading';
import { ReadingField } from '../readings/reading-field';
import { ValueFeedback } from '../readings/value-feedback';
import { ForecastResult } from './forecast-result';
import { useEstimateFacts } from './queries';

interface ForecastFormProps {
  facts: EstimateFacts;
  meter: NonNullable<EstimateFacts['meter']>;
}

function ForecastForm({ facts, meter }: ForecastFormProps) {
  const { t } = useTranslation('insights');
  const form = useAppForm({ defaultValues: { value: '' }, schemas: {}, confirmsDiscard: false });
  const input = useWatch({ control: form.control, name: 'value' });
  const { previous, usualUsageM3 } = meter;
  const baseline = { previousValue: previous.value, usualUsageM3 };
  const verdict = checkReadingInput(input, baseline);
  // ValueFeedback leaves these two refusals to a submission, and this form has none.
  const isUnusable =
    !verdict.ok && (verdict.reason === 'readingInvalid' || verdict.reason === 'readingTooHigh');
  return (
    <>
      <PreviousReading meter={{ previous, meterNo: null }} />
      <ReadingField
        form={form}
        name="value"
        label={t('forecast.value')}
        hint={t('forecast.hint')}
      />
      {input === '' && <MeterPicture />}
      {isUnusable && (
        <Banner tone="danger" message={describeRefusal(verdict.reason, verdict.values)} />
      )}
      <ValueFeedback
        input={input}
        baseline={baseline}
        hasFieldError={false}
        onCorrect={(corrected) => form.setValue('value', corrected)}
        renderUsage={(usageM3) => <ForecastResult usageM3={usageM3} facts={facts} meter={meter} />}
      />
    </>
  );
}

function LinkedForecastScreen({ link }: { link: Link }) {
  const { t } = useTranslation('insights');
  const query = useEstimateFacts(link.customerNo);
  return (
    <Screen title={t('forecast.title')} subtitle={getLinkLabel(link)}>
      <QueryView query={query}>
        {(facts) =>
          facts.meter && !link.hasEnded ? (
            <ForecastForm facts={facts} meter={facts.meter} />
          ) : (
            <StatusMessage
              icon={Calculator}
              title={t('forecast.unavailable')}
              message={link.hasEnded ? describeRefusal('contractEnded') : t('forecast.noReading')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function ForecastScreen() {
  const { t } = useTranslation('insights');
  return (
    <RequireLink title={t('forecast.title')}>
      {(link) => <LinkedForecastScreen link={link} />}
    </RequireLink>
  );
}
