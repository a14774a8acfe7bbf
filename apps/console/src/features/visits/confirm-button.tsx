import type { OfficeVisit } from '@city-gas/contract/features/visits';
import type { Region } from '@city-gas/rules/regions';
import { Chip, Stack } from '@mui/material';
import { TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { messages } from './messages.ts';

function RecentTechnicians({ region }: { region: Region }) {
  const t = useMessages(messages);
  const { setValue } = useFormContext();
  const { data } = useApiQuery('GET /office/centres/:region/technicians', { params: { region } });
  return (
    <Stack
      direction="row"
      role="group"
      aria-label={t.recentTechnicians}
      sx={{ flexWrap: 'wrap', gap: 1, mb: 1 }}
    >
      {data?.items.map((technician) => {
        const label = `${technician.name} (${technician.staffNo})`;
        return (
          <Chip key={label} label={label} onClick={() => setValue('technician', technician)} />
        );
      })}
    </Stack>
  );
}

/** Confirms a visit, or assigns a technician to one that is confirmed. */
export function ConfirmButton({ visit, title }: { visit: OfficeVisit; title: string }) {
  const t = useMessages(messages);
  const isConfirmed = visit.state === 'confirmed';
  const label = isConfirmed ? t.assign : t.confirm;
  return (
    <FormDialogButton
      endpoint="PATCH /office/visits/:id"
      label={label}
      title={title}
      description={isConfirmed ? t.assignDescription : t.confirmDescription}
      defaultValues={{
        version: visit.version,
        technician: visit.technician ?? { name: '', staffNo: '' },
      }}
      buildRequest={({ version, technician }) => {
        const isDeferred = !isConfirmed && !technician.name && !technician.staffNo;
        return {
          params: { id: visit.id },
          body: {
            state: 'confirmed' as const,
            version,
            technician: isDeferred ? undefined : technician,
          },
        };
      }}
      submitLabel={label}
      successMessage={t.confirmed}
    >
      <RecentTechnicians region={visit.region} />
      <TextInput source="technician.name" label={t.technicianName} />
      <TextInput source="technician.staffNo" label={t.staffNo} />
    </FormDialogButton>
  );
}
