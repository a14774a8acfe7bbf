import type { TextStyle } from 'react-native';
import { getFontStyle, isTextScaledByPlatform, useFontScale } from './font';

// Large variants scale less than body text, as the system's own headings do.
const variants = {
  amount: { size: 34, lineHeight: 1.3, maxScale: 1.3, isBold: true },
  title: { size: 26, lineHeight: 1.3, maxScale: 1.6, isBold: true },
  heading: { size: 20, lineHeight: 1.35, maxScale: 1.9, isBold: true },
  body: { size: 18, lineHeight: 1.5, maxScale: 2, isBold: false },
  caption: { size: 16, lineHeight: 1.5, maxScale: 2, isBold: false },
};

export type TextVariant = keyof typeof variants;

export function useTextProps(
  variant: TextVariant,
  isBold = variants[variant].isBold,
  maxScale = variants[variant].maxScale,
) {
  const fontScale = useFontScale();
  const { size, lineHeight } = variants[variant];
  const fontSize = isTextScaledByPlatform ? size : size * Math.min(fontScale, maxScale);
  const style: TextStyle = {
    ...getFontStyle(isBold),
    fontSize,
    lineHeight: Math.round(fontSize * lineHeight),
  };
  return { style, maxFontSizeMultiplier: maxScale };
}
