import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmergencyCallButton } from '../../ui/call-button';
import { Column } from '../../ui/layout';
import { ScreenFrame } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';

interface FallbackScreenProps {
  title: string;
  message: string;
  footer: ReactNode;
}

/** Shown when the app cannot be used. It needs no navigator, and always offers the gas smell call. */
export function FallbackScreen({ title, message, footer }: FallbackScreenProps) {
  return (
    <ScreenFrame
      title={title}
      footer={footer}
      statusBarColor="background"
      header={
        <Column gap="tiny" style={styles.header}>
          <Text variant="title" headingLevel={1}>
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </Column>
      }
    >
      <EmergencyCallButton />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: sizes.mainButton },
});
