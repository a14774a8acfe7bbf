import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { layout } from './layout';
import { Text } from './text';
import { OnFaceplateContext, radius, sizes, spacing, useColors } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetContent({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.large },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.rule }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
      >
        <View style={layout.row}>
          <Text variant="heading" headingLevel={2} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** A modal panel at the bottom of the screen. */
export function Sheet({ isOpen, ...props }: SheetProps & { isOpen: boolean }) {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <OnFaceplateContext value={false}>
        <SheetContent {...props} />
      </OnFaceplateContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxScreenWidth,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
  },
  content: { padding: spacing.gutter, paddingTop: spacing.medium, gap: spacing.medium },
});
