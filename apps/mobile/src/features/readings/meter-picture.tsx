import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DigitWheels } from '../../ui/digit-wheels';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type ColorName, spacing, useColors } from '../../ui/theme';

// Digits in sequence, which nobody mistakes for their own reading.
const EXAMPLE = { whole: '1234', decimals: '567' };

function Bracket({ digits, color, label }: { digits: string; color: ColorName; label: string }) {
  const borderColor = useColors()[color];
  return (
    // A zero base width lets the wheels above, not the label, decide how wide the picture is.
    <Column gap="tiny" style={{ width: 0, flexGrow: digits.length }}>
      <View style={[styles.bracket, { borderColor }]} />
      <Text variant="caption" color={color} isBold align="center" maxScale={1.5}>
        {label}
      </Text>
    </Column>
  );
}

/** Shows which of the meter's digits to type. */
export function MeterPicture() {
  const { t } = useTranslation('readings');
  return (
    <Panel accessible role="img" aria-label={t('picture.label')} style={styles.panel}>
      <Column aria-hidden gap="tiny" style={styles.drawing}>
        <Text variant="caption" color="textMuted" maxScale={1.5}>
          {t('picture.example')}
        </Text>
        <DigitWheels value={Number(EXAMPLE.whole)} decimals={EXAMPLE.decimals} />
        <View style={styles.brackets}>
          <Bracket digits={EXAMPLE.whole} color="text" label={t('picture.include')} />
          <Bracket digits={EXAMPLE.decimals} color="textMuted" label={t('picture.exclude')} />
        </View>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: spacing.medium },
  drawing: { maxWidth: '100%' },
  brackets: { flexDirection: 'row', gap: spacing.tiny },
  bracket: { height: spacing.small, borderWidth: 2, borderTopWidth: 0 },
});
