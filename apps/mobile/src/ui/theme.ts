import { type Colors, darkColors, lightColors } from '@city-gas/palette';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

export type ColorName = keyof Colors;

export const spacing = { tiny: 4, small: 8, medium: 12, gutter: 20, large: 32 };
export const radius = { small: 4, large: 10 };
export const sizes = { target: 48, mainButton: 56, maxScreenWidth: 480 };

/** Keeps a toast clear of a footer with two buttons. */
export const TOAST_BOTTOM_OFFSET = 152;

/** The faceplate is dark in both colour schemes, so its content always uses the dark palette. */
export const OnFaceplateContext = createContext(false);

export function useColors(): Colors {
  const isDarkScheme = useColorScheme() === 'dark';
  return use(OnFaceplateContext) || isDarkScheme ? darkColors : lightColors;
}
