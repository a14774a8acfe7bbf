import { type TextStyle, useWindowDimensions } from 'react-native';

/** The fonts are embedded at build time by the expo-font config plugin. */
export function getFontStyle(isBold: boolean): TextStyle {
  return { fontFamily: isBold ? 'Pretendard-Bold' : 'Pretendard-Regular' };
}

/** The system's text size setting, where 1 is the default size. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Whether the platform multiplies `fontSize` by the font scale itself. */
export const isTextScaledByPlatform: boolean = true;
