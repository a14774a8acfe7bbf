import CheckIcon from '@mui/icons-material/Check';
import ErrorOutlineIcon from '@mui/icons-material/ErrorOutline';
import RemoveIcon from '@mui/icons-material/Remove';
import ScheduleIcon from '@mui/icons-material/Schedule';
import { Box } from '@mui/material';
import { useColors } from './colors.ts';

export type Tone = 'warning' | 'success' | 'danger' | 'neutral';

const icons = {
  warning: ScheduleIcon,
  success: CheckIcon,
  danger: ErrorOutlineIcon,
  neutral: RemoveIcon,
};

/** A state as a word and an icon, so that it never depends on colour alone. */
export function StateBadge({ tone, label }: { tone: Tone; label: string }) {
  const colors = useColors();
  const Icon = icons[tone];
  const toneColors =
    tone === 'neutral'
      ? { color: colors.textMuted, bgcolor: colors.surface }
      : { color: colors[tone], bgcolor: colors[`${tone}Tint`] };
  return (
    <Box
      component="span"
      sx={{
        ...toneColors,
        display: 'inline-flex',
        alignItems: 'center',
        gap: 0.5,
        px: 0.75,
        py: 0.25,
        borderRadius: '4px',
        fontSize: 13,
        fontWeight: 700,
        whiteSpace: 'nowrap',
        verticalAlign: 'middle',
      }}
    >
      <Icon sx={{ fontSize: 15 }} />
      {label}
    </Box>
  );
}
