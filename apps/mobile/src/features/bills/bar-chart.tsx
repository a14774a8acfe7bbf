import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../ui/font';
import { layout, useIsNarrow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, sizes, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const LABEL_WIDTH = 40;
const VALUE_WIDTH = 96;

export interface ChartRow {
  label: string;
  value: number;
  /** Drawn behind `value`. */
  previousValue: number;
  valueText: string;
  accessibleName: string;
  onPress?: () => void;
}

function Bars({
  value,
  previousValue,
  maxValue,
}: {
  value: number;
  previousValue: number;
  maxValue: number;
}) {
  const colors = useColors();
  const getWidth = (barValue: number) => `${(100 * barValue) / maxValue}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      {previousValue > 0 && (
        <View
          style={[
            styles.previousBar,
            {
              width: getWidth(previousValue),
              backgroundColor: colors.surface,
              borderColor: colors.outline,
            },
          ]}
        />
      )}
      {value > 0 && (
        <View style={[styles.bar, { width: getWidth(value), backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

function RowContent({ row, maxValue }: { row: ChartRow; maxValue: number }) {
  const fontScale = useFontScale();
  const isNarrow = useIsNarrow();
  const bars = <Bars value={row.value} previousValue={row.previousValue} maxValue={maxValue} />;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="caption" color="textMuted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
          {row.label}
        </Text>
        <View style={layout.fill}>{!isNarrow && bars}</View>
        <Text
          variant="caption"
          isBold
          align="right"
          style={!isNarrow && { minWidth: VALUE_WIDTH * fontScale }}
        >
          {row.valueText}
        </Text>
      </View>
      {isNarrow && bars}
    </View>
  );
}

function LegendItem({ name, isPrevious = false }: { name: string; isPrevious?: boolean }) {
  return (
    <View style={styles.line}>
      <View style={styles.swatch}>
        <Bars value={isPrevious ? 0 : 1} previousValue={isPrevious ? 1 : 0} maxValue={1} />
      </View>
      <Text variant="caption" color="textMuted">
        {name}
      </Text>
    </View>
  );
}

interface BarChartProps {
  label: string;
  seriesName: string;
  previousSeriesName?: string;
  rows: ChartRow[];
}

/** The bars are horizontal, so that each has room for its value and is a full-size tap target. */
export function BarChart({ label, seriesName, previousSeriesName, rows }: BarChartProps) {
  const maxValue = Math.max(...rows.flatMap((row) => [row.value, row.previousValue]));
  return (
    <View>
      {previousSeriesName !== undefined && (
        <View aria-hidden style={styles.legend}>
          <LegendItem name={seriesName} />
          <LegendItem name={previousSeriesName} isPrevious />
        </View>
      )}
      <View role="list" aria-label={label}>
        {rows.map((row) => (
          <View key={row.label} role="listitem">
            {row.onPress ? (
              <Touchable aria-label={row.accessibleName} onPress={row.onPress}>
                <RowContent row={row} maxValue={maxValue} />
              </Touchable>
            ) : (
              <View accessible role="img" aria-label={row.accessibleName}>
                <RowContent row={row} maxValue={maxValue} />
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, justifyContent: 'center', paddingVertical: spacing.tiny },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.gutter,
    paddingVertical: spacing.small,
  },
  swatch: { width: 44 },
  track: { height: 26, justifyContent: 'center' },
  previousBar: {
    position: 'absolute',
    height: '100%',
    borderWidth: 1,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
  },
  bar: { height: 14, minWidth: 3, borderTopRightRadius: 2, borderBottomRightRadius: 2 },
});
