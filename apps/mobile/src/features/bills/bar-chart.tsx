import { StyleSheet, View } from 'react-native';
import { Column, layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const PLOT_HEIGHT = 132;
const SWATCH_SIZE = 18;

interface ChartColumn {
  label: string;
  value: number;
  /** Drawn behind `value`. */
  previousValue: number;
  onPress?: () => void;
}

function BarPair({ height, previousHeight }: { height: number; previousHeight: number }) {
  const colors = useColors();
  return (
    <View style={styles.barPair}>
      {previousHeight > 0 && (
        <View
          style={[
            styles.previousBar,
            {
              height: previousHeight,
              backgroundColor: colors.background,
              borderColor: colors.outline,
            },
          ]}
        />
      )}
      {height > 0 && <View style={[styles.bar, { height, backgroundColor: colors.text }]} />}
    </View>
  );
}

function LegendItem({ name, isPrevious }: { name: string; isPrevious: boolean }) {
  return (
    <View style={[layout.row, { gap: spacing.tiny }]}>
      <View style={{ width: SWATCH_SIZE, height: SWATCH_SIZE }}>
        <BarPair
          height={isPrevious ? 0 : SWATCH_SIZE}
          previousHeight={isPrevious ? SWATCH_SIZE : 0}
        />
      </View>
      <Text variant="caption" color="textMuted">
        {name}
      </Text>
    </View>
  );
}

interface BarChartProps {
  seriesName: string;
  previousSeriesName?: string;
  columns: ChartColumn[];
}

/** Hidden from screen readers: the caller lists the same values, with full-size tap targets. */
export function BarChart({ seriesName, previousSeriesName, columns }: BarChartProps) {
  const colors = useColors();
  const maxValue = Math.max(
    1,
    ...columns.flatMap((column) => [column.value, column.previousValue]),
  );
  const scale = PLOT_HEIGHT / maxValue;
  return (
    <Column aria-hidden gap="small">
      <View style={{ flexDirection: 'row' }}>
        {columns.map(({ label, value, previousValue, onPress }) => (
          <Touchable key={label} tabIndex={-1} onPress={onPress} style={layout.fill}>
            <View style={[styles.plot, { borderColor: colors.outline }]}>
              <BarPair height={value * scale} previousHeight={previousValue * scale} />
            </View>
            <Text variant="caption" color="textMuted" align="center" maxScale={1}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {previousSeriesName !== undefined && (
        <View style={[layout.spread, { justifyContent: 'center' }]}>
          <LegendItem name={seriesName} isPrevious={false} />
          <LegendItem name={previousSeriesName} isPrevious />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 1, paddingHorizontal: 2, borderBottomWidth: 1 },
  barPair: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  previousBar: { position: 'absolute', bottom: -1, width: '100%', borderWidth: 1 },
  bar: { width: '60%', minHeight: 2 },
});
