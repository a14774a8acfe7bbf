import type { VisitTime } from '@city-gas/rules/visits';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms/text-field';
import { Banner } from '../../ui/banner';
import { Column, Section } from '../../ui/layout';
import type { BookingForm } from '../visits/booking-form';
import { VisitPanel } from '../visits/visit-summary';

export function OldHomeFields({
  form,
  time,
  address,
}: {
  form: BookingForm;
  time: VisitTime;
  address: string;
}) {
  const { t } = useTranslation('moving');
  return (
    <Section title={t('form.oldHome')}>
      <Column gap="gutter">
        <VisitPanel type="moveOut" address={address} {...time} />
        <TextField form={form} name="note" label={t('form.moveOutNote')} />
      </Column>
    </Section>
  );
}

/** `time` is `null` when the new home is outside the supplier's area. */
export function NewHomeFields({ form, time }: { form: BookingForm; time: VisitTime | null }) {
  const { t } = useTranslation(['moving', 'visits']);
  if (!time) return <Banner message={t('form.elsewhereNotice')} />;
  return (
    <Section title={t('form.newHome')}>
      <Column gap="gutter">
        <VisitPanel type="moveIn" {...time} />
        <TextField
          form={form}
          name="address"
          label={t('form.newAddress')}
          hint={t('visits:details.addressHint')}
          autoComplete="street-address"
          submitBehavior="blurAndSubmit"
          multiline
        />
        <TextField form={form} name="note" label={t('form.moveInNote')} />
      </Column>
    </Section>
  );
}
