import type { OfficeContract } from '@city-gas/contract/features/contracts';
import { formatNumber } from '@city-gas/rules/format';
import { type Region, regions } from '@city-gas/rules/regions';
import { Stack } from '@mui/material';
import {
  DateInput,
  maxValue,
  minValue,
  NumberInput,
  required,
  SelectInput,
  TextInput,
  useNotify,
} from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

type ScheduleValues = Pick<OfficeContract, 'readingStartDay' | 'readingEndDay' | 'inspectionDueOn'>;

function requireBothDays(day: number | null, values: ScheduleValues) {
  return !day && (values.readingStartDay || values.readingEndDay)
    ? 'ra.validation.required'
    : undefined;
}

const dayValidators = [minValue(1), maxValue(31), requireBothDays];

function getReadingSchedule({ readingStartDay: startDay, readingEndDay: endDay }: ScheduleValues) {
  return startDay && endDay ? { startDay, endDay } : null;
}

function ScheduleInputs() {
  const t = useMessages(messages);
  return (
    <>
      <Stack direction="row" sx={{ gap: 1.5 }}>
        <NumberInput source="readingStartDay" label={t.startDay} validate={dayValidators} />
        <NumberInput source="readingEndDay" label={t.endDay} validate={dayValidators} />
      </Stack>
      <DateInput source="inspectionDueOn" label={t.inspectionDueOn} />
    </>
  );
}

export function ContractScheduleButton({ contract }: { contract: OfficeContract }) {
  const t = useMessages(messages);
  return (
    <FormDialogButton
      label={t.edit}
      title={t.editTitle(contract.customerNo)}
      description={t.editHint}
      endpoint="PATCH /office/contracts/:id"
      defaultValues={contract}
      buildRequest={(values) => ({
        params: { id: contract.id },
        body: {
          readingSchedule: getReadingSchedule(values),
          inspectionDueOn: values.inspectionDueOn || null,
        },
      })}
      submitLabel={t.save}
      successMessage={t.saved}
    >
      <ScheduleInputs />
    </FormDialogButton>
  );
}

const areaDefaults: ScheduleValues & { region: Region; addressContains: string } = {
  region: regions[0],
  addressContains: '',
  readingStartDay: null,
  readingEndDay: null,
  inspectionDueOn: null,
};

export function AreaScheduleButton() {
  const t = useMessages(messages);
  const format = useFormat();
  const notify = useNotify();
  return (
    <FormDialogButton
      isMainAction
      label={t.editArea}
      title={t.editArea}
      description={t.areaHint}
      endpoint="PATCH /office/regions/:region/contracts"
      defaultValues={areaDefaults}
      buildRequest={(values) => ({
        params: { region: values.region },
        body: {
          addressContains: values.addressContains,
          readingSchedule: getReadingSchedule(values) ?? undefined,
          inspectionDueOn: values.inspectionDueOn || undefined,
        },
        // An area can hold hundreds of thousands of contracts.
        timeout: 0,
      })}
      submitLabel={t.save}
      onSuccess={({ contractCount }) =>
        notify(t.areaSaved(formatNumber(contractCount)), {
          type: contractCount > 0 ? 'success' : 'warning',
        })
      }
    >
      <SelectInput
        source="region"
        label={t.region}
        choices={regions.map((id) => ({ id, name: format.region(id) }))}
        validate={required()}
      />
      <TextInput source="addressContains" label={t.addressContains} helperText={t.addressHint} />
      <ScheduleInputs />
    </FormDialogButton>
  );
}
