import { useFocusEffect } from 'expo-router';
import { setStatusBarStyle } from 'expo-status-bar';
import { type ReactNode, useCallback } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildSettings } from '../build-settings';
import { setPageMetadata } from '../device/page-metadata';
import { useLanguage } from '../i18n/language';
import { layout } from './layout';
import { ScrollArea } from './scroll-area';
import { spacing, useColors } from './theme';

export interface ScreenContentProps {
  title: string;
  /** The main action. It stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface ScreenFrameProps extends ScreenContentProps {
  statusBarGround: 'background' | 'faceplate';
  /** Fixed above the scrolling area. */
  toolbar?: ReactNode;
  /** Full width, at the top of the scrolling area. */
  header: ReactNode;
}

/** The safe areas, scrolling and keyboard handling that `Screen` and `FaceplateScreen` share. */
export function ScreenFrame({
  title,
  statusBarGround,
  toolbar,
  header,
  footer,
  children,
}: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const language = useLanguage();

  useFocusEffect(
    useCallback(() => {
      setPageMetadata({ title: `${title} | ${buildSettings.supplierName[language]}`, language });
      setStatusBarStyle(statusBarGround === 'faceplate' ? 'light' : 'auto');
    }, [title, language, statusBarGround]),
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ height: insets.top, backgroundColor: colors[statusBarGround] }} />
      {toolbar}
      <ScrollArea resetKey={title}>
        {header}
        <View style={styles.content}>{children}</View>
      </ScrollArea>
      {footer ? <View style={[styles.footer, { borderColor: colors.rule }]}>{footer}</View> : null}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter, gap: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    gap: spacing.small,
    borderTopWidth: 1,
  },
});
