import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useFontScale } from './font';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  /** Items at both ends of a line, which wrap when the text is large. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    rowGap: spacing.tiny,
  },
  control: {
    minHeight: sizes.mainButton,
    padding: spacing.medium,
    borderWidth: 1.5,
    borderRadius: radius.large,
  },
});

export function Column({
  gap = 'medium',
  style,
  ...props
}: ViewProps & { gap?: keyof typeof spacing }) {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column style={{ marginTop: spacing.small }}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** A tinted box that groups a summary. */
export function Panel({ style, ...props }: ViewProps) {
  const backgroundColor = useColors().surface;
  const padding = useHasLargeText() ? spacing.medium : spacing.gutter;
  return (
    <Column
      gap="small"
      {...props}
      style={[{ backgroundColor, padding, borderRadius: radius.large }, style]}
    />
  );
}

/** Whether the text is so large that decoration and fixed bars must give up their space to it. */
export function useHasLargeText(): boolean {
  return useFontScale() > 1.5;
}

/** The screen's width divided by the font scale: a measure of how many characters fit in a line. */
export function useScaledWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.maxScreenWidth) / useFontScale();
}

/** Whether the screen is too narrow for text side by side. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < 290;
}

/** Equal columns, which collapse to one when the text is large. */
export function Grid({ columnCount, children, ...props }: ViewProps & { columnCount: number }) {
  const width = `${100 / (useIsNarrow() ? 1 : columnCount)}%` as const;
  return (
    <View {...props} style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny }}>
      {Children.map(children, (child) =>
        child ? <View style={{ width, padding: spacing.tiny }}>{child}</View> : null,
      )}
    </View>
  );
}
