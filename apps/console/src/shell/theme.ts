import type { Colors } from '@city-gas/palette';
import type { PaletteMode, Theme } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';
import { colorsByMode } from '../ui/colors.ts';

const ACCENT_HOVER_COLOR = '#F0B400';

function createComponentOverrides(colors: Colors): RaThemeOptions['components'] {
  const fieldDefaults = {
    variant: 'outlined',
    size: 'small',
    margin: 'dense',
    fullWidth: true,
  } as const;
  return {
    MuiCssBaseline: {
      styleOverrides: {
        body: {
          fontVariantNumeric: 'tabular-nums',
          wordBreak: 'keep-all',
          overflowWrap: 'break-word',
        },
      },
    },
    MuiButtonBase: {
      defaultProps: { disableRipple: true },
      styleOverrides: {
        root: { '&.Mui-focusVisible': { outline: '2px solid', outlineOffset: -2 } },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: {
          whiteSpace: 'nowrap',
          variants: [
            {
              props: { variant: 'contained', color: 'primary' },
              style: {
                backgroundColor: colors.accent,
                color: colors.onAccent,
                '&:hover': { backgroundColor: ACCENT_HOVER_COLOR },
              },
            },
          ],
        },
      },
    },
    MuiTextField: { defaultProps: fieldDefaults },
    MuiFormControl: { defaultProps: fieldDefaults },
    MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: colors.outline } } },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none', boxShadow: 'none' } } },
    MuiPopover: { styleOverrides: { paper: { border: `1px solid ${colors.outline}` } } },
    MuiDialog: {
      styleOverrides: { paper: { border: `1px solid ${colors.rule}`, borderRadius: 10 } },
    },
    MuiAlert: {
      styleOverrides: {
        // An alarm must be as conspicuous in dark mode as in light mode.
        filledError: { backgroundColor: colorsByMode.light.danger, color: colors.onFaceplate },
        standardError: { backgroundColor: colors.dangerTint, color: colors.danger },
        standardWarning: { backgroundColor: colors.warningTint, color: colors.warning },
        standardSuccess: { backgroundColor: colors.successTint, color: colors.success },
        standardInfo: { backgroundColor: colors.surface, color: colors.text },
      },
    },
    MuiTabs: {
      styleOverrides: {
        root: { minHeight: 42, boxShadow: `inset 0 -1px ${colors.rule}` },
        indicator: { height: 3 },
      },
    },
    RaFilterForm: {
      styleOverrides: {
        root: {
          '&&': { minHeight: 0 },
          '& .MuiTextField-root': { width: 220 },
          '@media print': { display: 'none' },
        },
      },
    },
    MuiTab: { styleOverrides: { root: { minHeight: 42, minWidth: 64, fontSize: 15 } } },
    MuiTableCell: {
      styleOverrides: {
        root: ({ theme }: { theme: Theme }) => ({
          borderBottomColor: colors.rule,
          padding: '10px 12px',
          [theme.breakpoints.down('lg')]: { paddingInline: 6 },
        }),
        head: {
          borderBottomColor: colors.text,
          color: colors.textMuted,
          fontSize: 13,
          lineHeight: 1.3,
          verticalAlign: 'bottom',
        },
      },
    },
  };
}

function createConsoleTheme(mode: PaletteMode): RaThemeOptions {
  const colors = colorsByMode[mode];
  const createPaletteColor = (main: string) => ({ main, contrastText: colors.background });
  const createHeading = (fontSize: number) => ({ fontSize, fontWeight: 700, lineHeight: 1.3 });
  return {
    palette: {
      mode,
      // Yellow is never text, so it is the fill of a contained button and not the primary colour.
      primary: createPaletteColor(colors.text),
      secondary: createPaletteColor(colors.textMuted),
      info: createPaletteColor(colors.textMuted),
      error: createPaletteColor(colors.danger),
      success: createPaletteColor(colors.success),
      warning: createPaletteColor(colors.warning),
      background: { default: colors.background, paper: colors.background },
      text: { primary: colors.text, secondary: colors.textMuted },
      divider: colors.rule,
    },
    shape: { borderRadius: 6 },
    typography: {
      fontFamily: 'Pretendard, system-ui, sans-serif',
      fontWeightMedium: 700,
      h1: createHeading(26),
      h2: createHeading(18),
      h3: createHeading(15),
      body1: { fontSize: 15 },
      body2: { fontSize: 14 },
      caption: { fontSize: 13 },
      button: { textTransform: 'none' },
    },
    components: createComponentOverrides(colors),
  };
}

export const lightTheme = createConsoleTheme('light');
export const darkTheme = createConsoleTheme('dark');
