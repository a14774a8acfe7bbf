import CameraIcon from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Column, layout } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, spacing, useColors } from '../ui/theme';

interface CameraLayoutProps {
  hasMeterGuide: boolean;
  hasFailed: boolean;
  canCapture: boolean;
  isTorchOn: boolean;
  /** Omitted when no torch is available. */
  onToggleTorch?: () => void;
  onCapture: () => void;
  onClose: () => void;
  /** The camera's preview. */
  children: ReactNode;
}

export function CameraLayout(props: CameraLayoutProps) {
  const { t } = useTranslation(['files', 'general']);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View style={[layout.row, styles.bar]}>
        <Text isBold headingLevel={1} maxScale={1.5} style={layout.fill}>
          {t(props.hasMeterGuide ? 'camera.meterGuide' : 'camera.documentGuide')}
        </Text>
        <IconButton icon={X} label={t('general:close')} onPress={props.onClose} />
      </View>
      <View style={[styles.preview, { backgroundColor: colors.faceplate }]}>
        {props.children}
        {props.hasMeterGuide && (
          <View style={[styles.guideFrame, { borderColor: colors.accent }]} />
        )}
      </View>
      <Column gap="small" style={styles.bar}>
        {props.hasFailed && <Banner tone="danger" message={t('camera.failed')} />}
        {props.onToggleTorch && (
          <Button
            variant="secondary"
            icon={Flashlight}
            label={t(props.isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={props.onToggleTorch}
          />
        )}
        <Button
          icon={CameraIcon}
          label={t('camera.capture')}
          isDisabled={!props.canCapture}
          onPress={props.onCapture}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  guideFrame: {
    width: '80%',
    aspectRatio: 3,
    borderWidth: 3,
    borderRadius: radius.large,
    pointerEvents: 'none',
  },
});
