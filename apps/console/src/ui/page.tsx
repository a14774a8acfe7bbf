import BackIcon from '@mui/icons-material/ArrowBack';
import { Box, Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useId } from 'react';
import { Link } from 'react-router-dom';
import { useMessages } from '../i18n/messages.ts';
import { useColors } from './colors.ts';
import { messages } from './messages.ts';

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
      <Box sx={{ flex: '1 1 280px' }}>
        <Typography id={id} variant={variant}>
          {title}
        </Typography>
        {description && (
          <Typography color="textSecondary" sx={{ mt: 0.5 }}>
            {description}
          </Typography>
        )}
      </Box>
      {actions && (
        <Stack direction="row" sx={{ alignItems: 'center', gap: 1, displayPrint: 'none' }}>
          {actions}
        </Stack>
      )}
    </Stack>
  );
}

interface PageProps extends BlockProps {
  /** For a page that is not in the menu: the path of the list that leads to it. */
  listPath?: string;
}

export function Page({ children, listPath, ...heading }: PageProps) {
  const t = useMessages(messages);
  return (
    <Stack sx={{ gap: 2.5, maxWidth: 1440, p: { xs: 2.5, lg: 4 }, '@media print': { p: 0 } }}>
      <title>{heading.title}</title>
      {listPath && (
        <Button
          component={Link}
          to={listPath}
          size="small"
          startIcon={<BackIcon />}
          sx={{ alignSelf: 'start', mt: -1, mb: -2, ml: -0.5, displayPrint: 'none' }}
        >
          {t.backToList}
        </Button>
      )}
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
