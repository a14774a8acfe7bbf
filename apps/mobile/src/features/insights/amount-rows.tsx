import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';

interface AmountRowProps {
  label: string;
  amount: string;
}

/** One term of a sum. */
export function AmountRow({ label, amount, detail }: AmountRowProps & { detail: string }) {
  return (
    <View accessible style={styles.row}>
      <View style={layout.spread}>
        <Text>{label}</Text>
        <Text isBold>{amount}</Text>
      </View>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </View>
  );
}

export function TotalRow({ label, amount }: AmountRowProps) {
  const borderColor = useColors().text;
  return (
    <View accessible style={[layout.spread, styles.row, { borderTopWidth: 1, borderColor }]}>
      <Text isBold>{label}</Text>
      <Text variant="heading">{amount}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.small } });
