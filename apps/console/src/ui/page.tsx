import { Box, Stack, Typography } from '@mui/material';
import { type ReactNode, useId } from 'react';
import { useColors } from './colors.ts';

interface BlockProps {
  title: string;
  description?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

function Heading({
  id,
  variant,
  title,
  description,
  actions,
}: BlockProps & { id?: string; variant: 'h1' | 'h2' }) {
  return (
    <Stack
      direction="row"
      sx={{ alignItems: 'center', justifyContent: 'space-between', flexWrap: 'wrap', gap: 1.5 }}
    >
      <div>
        <Typography id={id} variant={variant}>
          {title}
        </Typography>
        {description && (
          <Typography color="textSecondary" sx={{ mt: 0.5 }}>
            {description}
          </Typography>
        )}
      </div>
      {actions && (
        <Stack direction="row" sx={{ alignItems: 'center', gap: 1, displayPrint: 'none' }}>
          {actions}
        </Stack>
      )}
    </Stack>
  );
}

export function Page({ children, ...heading }: BlockProps) {
  return (
    <Stack sx={{ gap: 2.5, maxWidth: 1440, p: { xs: 2.5, md: 4 }, '@media print': { p: 0 } }}>
      <title>{heading.title}</title>
      <Heading variant="h1" {...heading} />
      {children}
    </Stack>
  );
}

export function Section({ children, ...heading }: BlockProps) {
  const headingId = useId();
  return (
    <Stack component="section" aria-labelledby={headingId} sx={{ gap: 1, mt: 1, minWidth: 0 }}>
      <Heading id={headingId} variant="h2" {...heading} />
      {children}
    </Stack>
  );
}

/** A tinted panel of labelled values. */
export function DetailPanel({ details }: { details: { label: string; value: ReactNode }[] }) {
  const colors = useColors();
  return (
    <Box
      component="dl"
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: '12px 40px',
        m: 0,
        p: 2.5,
        borderRadius: '10px',
        bgcolor: colors.surface,
      }}
    >
      {details.map(({ label, value }) => (
        <div key={label}>
          <Typography component="dt" variant="caption" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd" sx={{ fontWeight: 700 }}>
            {value ?? '–'}
          </Typography>
        </div>
      ))}
    </Box>
  );
}
