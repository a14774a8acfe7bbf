import type { Centre } from '@city-gas/contract/features/centres';
import type { Region } from '@city-gas/rules/regions';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../forms/select-field';
import { useAppForm } from '../../forms/use-app-form';
import { useLanguage } from '../../i18n/language';
import { useIsSignedIn } from '../../session';
import { Banner } from '../../ui/banner';
import { EmergencyCallButton } from '../../ui/call-button';
import { Column, Panel, Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useSelectedLink } from '../links/queries';
import { CallCentreButton } from './call-centre-button';
import { useCentres } from './queries';
import { ServiceCentreButton } from './service-centre-button';
import { useRegionChoices } from './use-region-choices';

function CentreDetails({ centre }: { centre?: Centre }) {
  const { t } = useTranslation('centres');
  const isEnglish = useLanguage() === 'en';
  if (!centre) return <Banner message={t('errors.centreMissing')} />;
  return (
    <Column>
      <Panel>
        <Text variant="heading" headingLevel={2}>
          {(isEnglish && centre.nameEn) || centre.name}
        </Text>
        <DetailRow label={t('hours')} value={(isEnglish && centre.hoursEn) || centre.hours} />
      </Panel>
      <ServiceCentreButton centre={centre} />
    </Column>
  );
}

function CentreFinder({ initialRegion }: { initialRegion: Region | null }) {
  const { t } = useTranslation('centres');
  const choices = useRegionChoices();
  const query = useCentres();
  const form = useAppForm({
    defaultValues: { region: initialRegion },
    schemas: {},
    confirmsDiscard: false,
  });
  const region = form.watch('region');
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            <SelectField form={form} name="region" label={t('area')} choices={choices} />
            {region && <CentreDetails centre={items.find((centre) => centre.region === region)} />}
            <Section title={t('callCentre.title')}>
              <Text color="textMuted">{t('callCentre.message')}</Text>
              <CallCentreButton />
            </Section>
          </>
        )}
      </QueryView>
      <EmergencyCallButton />
    </Screen>
  );
}

/** Starts on the area of the selected customer number. */
function SignedInCentreFinder() {
  const region = useSelectedLink()?.region ?? null;
  return <CentreFinder key={region} initialRegion={region} />;
}

export function CentresScreen() {
  return useIsSignedIn() ? <SignedInCentreFinder /> : <CentreFinder initialRegion={null} />;
}
