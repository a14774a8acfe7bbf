import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ScreenContentProps, ScreenFrame } from './screen-frame';
import { OnFaceplateContext, spacing, useColors } from './theme';

/** A screen that opens with the charcoal faceplate. `faceplate` must contain the level 1 heading. */
export function FaceplateScreen({
  faceplate,
  ...props
}: ScreenContentProps & { faceplate: ReactNode }) {
  const colors = useColors();
  return (
    <ScreenFrame
      {...props}
      statusBarColor="faceplate"
      header={
        <View style={{ backgroundColor: colors.faceplate }}>
          <OnFaceplateContext value>
            <View style={styles.content}>{faceplate}</View>
          </OnFaceplateContext>
          <View style={[styles.pipeBands, { borderColor: colors.accent }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.small, gap: spacing.gutter },
  pipeBands: { height: 10, borderTopWidth: 3, borderBottomWidth: 3, marginBottom: spacing.small },
});
