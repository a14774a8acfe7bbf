import type { OfficeTariff } from '@city-gas/contract/features/tariffs';
import { type Tariff, tariffFields } from '@city-gas/rules/tariffs';
import { Box } from '@mui/material';
import { DateInput, NumberInput, required } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { ButtonRow } from '../../ui/decision-buttons.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

function TariffInputs() {
  const t = useMessages(messages);
  return (
    <>
      <DateInput source="effectiveOn" label={t.effectiveOn} validate={required()} />
      <Box sx={{ display: 'grid', gridTemplateColumns: '1fr 1fr', columnGap: 2 }}>
        {tariffFields.map((field) => (
          <NumberInput key={field} source={field} label={t.fields[field]} validate={required()} />
        ))}
      </Box>
    </>
  );
}

/** The form starts from the values of `latest`, because a revision changes few of them. */
export function AddTariffButton({ latest }: { latest: Tariff | undefined }) {
  const t = useMessages(messages);
  return (
    <FormDialogButton
      endpoint="POST /office/tariffs"
      label={t.add}
      title={t.add}
      description={t.formDescription}
      maxWidth="sm"
      defaultValues={{ ...latest, effectiveOn: '' }}
      // Every input is required, so no value is missing by the time of a submission.
      buildRequest={(values) => ({ body: values as Tariff })}
      submitLabel={t.save}
      successMessage={t.saved}
      isMainAction
    >
      <TariffInputs />
    </FormDialogButton>
  );
}

export function TariffButtons({ tariff: { id, ...values } }: { tariff: OfficeTariff }) {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <ButtonRow>
      <FormDialogButton
        endpoint="PUT /office/tariffs/:id"
        label={t.edit}
        title={t.editTitle}
        description={t.formDescription}
        maxWidth="sm"
        defaultValues={values}
        buildRequest={(body) => ({ params: { id }, body })}
        submitLabel={t.save}
        successMessage={t.saved}
      >
        <TariffInputs />
      </FormDialogButton>
      <FormDialogButton
        endpoint="DELETE /office/tariffs/:id"
        label={t.remove}
        title={t.removeTitle(format.date(values.effectiveOn))}
        description={t.removeDescription}
        defaultValues={{}}
        buildRequest={() => ({ params: { id } })}
        submitLabel={t.remove}
        successMessage={t.removed}
        isDestructive
      />
    </ButtonRow>
  );
}
