import { Box, Stack, Typography } from '@mui/material';
import { type ReactNode, useEffect } from 'react';
import { LocalesMenuButton, ToggleThemeButton } from 'react-admin';
import { useLanguage, useMessages } from '../i18n/messages.ts';
import { useColors } from '../ui/colors.ts';
import { messages } from './messages.ts';

export const FACEPLATE_HEIGHT = 60;

/** The charcoal bar at the top of every page, closed by the two yellow bands of a gas pipe. */
export function Faceplate({ children }: { children?: ReactNode }) {
  const t = useMessages(messages);
  const language = useLanguage();
  const colors = useColors();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <Stack
      component="header"
      sx={{
        position: 'sticky',
        top: 0,
        zIndex: 'appBar',
        height: FACEPLATE_HEIGHT,
        bgcolor: colors.faceplate,
        color: colors.onFaceplate,
        displayPrint: 'none',
      }}
    >
      <Stack direction="row" sx={{ flex: 1, alignItems: 'center', gap: 1, px: 2.5 }}>
        <Typography noWrap sx={{ flex: 1, fontSize: 17, fontWeight: 700 }}>
          {t.productName}
        </Typography>
        <LocalesMenuButton />
        <ToggleThemeButton />
        {children}
      </Stack>
      <Box sx={{ height: 6, borderBlock: `2px solid ${colors.accent}` }} />
    </Stack>
  );
}
