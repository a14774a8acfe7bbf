import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, useColors } from './theme';
import { type TextVariant, useTextProps } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  align?: 'center' | 'right';
  /** Limits the system's text scaling, for cells of a fixed width such as calendar days. */
  maxScale?: number;
  headingLevel?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  align,
  maxScale,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const textProps = useTextProps(variant, isBold, maxScale);
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
      {...props}
      style={[textProps.style, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
