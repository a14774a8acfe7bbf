import type { OfficeReading } from '@city-gas/contract/features/readings';
import { formatUsage } from '@city-gas/rules/format';
import { isReadingUndecided } from '@city-gas/rules/readings';
import { Alert, Stack, Typography } from '@mui/material';
import { useMessages } from '../../i18n/messages.ts';
import { useColors } from '../../ui/colors.ts';
import { CustomerLink } from '../../ui/fields.tsx';
import { FileImage } from '../../ui/files.tsx';
import { DetailPanel } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { SingleDecision } from './single-decision.tsx';

export function ReadingPanel({ reading }: { reading: OfficeReading }) {
  const t = useMessages(messages);
  const format = useFormat();
  const colors = useColors();
  const { customerNo, contractId, photoUrl, usageM3 } = reading;
  return (
    <Stack sx={{ gap: 1.5, position: 'sticky', top: 72, minWidth: 0 }}>
      <Stack
        sx={{
          alignItems: 'center',
          gap: 1,
          p: 1.5,
          borderRadius: '10px',
          bgcolor: colors.faceplate,
        }}
      >
        {photoUrl ? (
          // The key drops the previous reading's photo while this one loads. The version changes
          // the URL when a resubmission replaces the photo.
          <FileImage
            key={reading.id}
            url={`${photoUrl}?version=${reading.version}`}
            label={t.photo(customerNo)}
            height={280}
          />
        ) : (
          <Alert severity="info">{t.noPhoto}</Alert>
        )}
        <Typography
          aria-live="polite"
          sx={{ color: colors.onFaceplate, fontSize: 34, fontWeight: 700, letterSpacing: 6 }}
        >
          {reading.value}
        </Typography>
      </Stack>
      {isReadingUndecided(reading.state) && <SingleDecision reading={reading} />}
      <DetailPanel
        details={[
          { label: t.previous, value: reading.previousValue },
          { label: t.usage, value: usageM3 === null ? null : formatUsage(usageM3) },
          { label: t.meterNo, value: reading.meterNo },
          { label: t.submittedAt, value: format.dateTime(reading.submittedAt) },
          {
            label: t.customerNo,
            value: (
              <CustomerLink
                customerNo={customerNo}
                name={reading.address}
                contractId={contractId}
              />
            ),
          },
        ]}
      />
    </Stack>
  );
}
