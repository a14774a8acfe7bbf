import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { type ColorName, radius, spacing, useColors } from './theme';

const MIN_WHEEL_COUNT = 4;

/** A meter reading as the meter shows it. `decimals` are the digits of the red wheels. */
export function DigitWheels({ value, decimals = '' }: { value: number; decimals?: string }) {
  const colors = useColors();
  const renderWheels = (digits: string, color: ColorName) =>
    digits.split('').map((digit, index) => (
      <View
        key={index}
        style={[styles.wheel, { backgroundColor: colors[color], borderColor: colors.outline }]}
      >
        <Text variant="title" color="onFaceplate" maxScale={1.2}>
          {digit}
        </Text>
      </View>
    ));
  return (
    <View accessible role="img" aria-label={String(value)} style={styles.wheels}>
      {renderWheels(String(value).padStart(MIN_WHEEL_COUNT, '0'), 'faceplate')}
      {renderWheels(decimals, 'decimalWheel')}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: 3, maxWidth: '100%' },
  wheel: {
    width: 32,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderRadius: radius.small,
  },
});
