import { useFocusEffect } from 'expo-router';
import { setStatusBarStyle } from 'expo-status-bar';
import { type ReactNode, useCallback } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildSettings } from '../build-settings';
import { setPageMetadata } from '../device/page-metadata';
import { useLanguage } from '../i18n/language';
import { Column, layout, useHasLargeText } from './layout';
import { ScrollArea } from './scroll-area';
import { spacing, useColors } from './theme';

export interface ScreenContentProps {
  title: string;
  /** The main action. It is fixed above the keyboard, or scrolls with the content at large text. */
  footer?: ReactNode;
  /** Puts a scrolling `footer` before the content instead of after it. */
  isFooterFirst?: boolean;
  /** Links to other screens. They come last, after a scrolling `footer` too. */
  relatedLinks?: ReactNode;
  children?: ReactNode;
}

interface ScreenFrameProps extends ScreenContentProps {
  statusBarColor: 'background' | 'faceplate';
  /** Fixed above the scrolling area. */
  toolbar?: ReactNode;
  /** Full width, at the top of the scrolling area. */
  header: ReactNode;
}

/** The safe areas, scrolling and keyboard handling that `Screen` and `FaceplateScreen` share. */
export function ScreenFrame({
  title,
  statusBarColor,
  toolbar,
  header,
  footer,
  isFooterFirst,
  relatedLinks,
  children,
}: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const isFooterFixed = !useHasLargeText();
  const scrollingFooter = footer && !isFooterFixed ? <Column gap="small">{footer}</Column> : null;

  useFocusEffect(
    useCallback(() => {
      setPageMetadata({ title: `${title} | ${buildSettings.supplierName[language]}`, language });
      setStatusBarStyle(statusBarColor === 'faceplate' ? 'light' : 'auto');
    }, [title, language, statusBarColor]),
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
      {toolbar}
      <ScrollArea resetKey={title}>
        {header}
        <View style={styles.content}>
          {isFooterFirst && scrollingFooter}
          {children}
          {!isFooterFirst && scrollingFooter}
          {relatedLinks}
        </View>
      </ScrollArea>
      {footer && isFooterFixed ? (
        <View style={[styles.footer, { borderColor: colors.rule }]}>{footer}</View>
      ) : null}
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
