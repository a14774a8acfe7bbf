import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Panel, useIsNarrow } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { radius, spacing, useColors } from '../../ui/theme';

/** The top of a paper bill, with the two lines to copy highlighted. */
export function PaperBillPicture() {
  const { t } = useTranslation('links');
  const colors = useColors();
  if (useIsNarrow()) return null;
  return (
    <Panel accessible role="img" aria-label={t('picture.description')} style={styles.panel}>
      <Column
        gap="small"
        style={[styles.paper, { backgroundColor: colors.background, borderColor: colors.rule }]}
      >
        <Text variant="caption" color="textMuted" align="center">
          {t('picture.title')}
        </Text>
        <View
          style={[
            styles.highlight,
            { backgroundColor: colors.warningTint, borderColor: colors.accent },
          ]}
        >
          <DetailRow label={t('customerNo')} value="1234567890" />
          <DetailRow label={t('payerName')} value="홍길동" />
        </View>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: 0, paddingHorizontal: spacing.medium },
  paper: { padding: spacing.medium, borderWidth: 1, borderBottomWidth: 0 },
  highlight: { padding: spacing.small, borderWidth: 2, borderRadius: radius.small },
});
