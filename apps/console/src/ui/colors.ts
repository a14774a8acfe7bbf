import { type Colors, darkColors, lightColors } from '@city-gas/palette';
import { useTheme } from '@mui/material';

export const colorsByMode = { light: lightColors, dark: darkColors };

export function useColors(): Colors {
  return colorsByMode[useTheme().palette.mode];
}
