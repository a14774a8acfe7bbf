import { router, useFocusEffect, useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { interceptBackButton } from '../device/back-button';
import { Icon } from './icon';
import { Column, layout } from './layout';
import { type ScreenContentProps, ScreenFrame } from './screen-frame';
import { Text } from './text';
import { sizes, spacing } from './theme';
import { Touchable } from './touchable';

/** Goes to the previous screen, or to Home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

interface ScreenProps extends ScreenContentProps {
  subtitle?: string;
  /** Returns to a form's previous step. The toolbar's and the system's Back buttons call it. */
  onBack?: () => void;
}

export function Screen({ subtitle, onBack, ...props }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSteps = onBack !== undefined;

  // The iOS back swipe would leave all the steps at once.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasSteps }), [navigation, hasSteps]);

  useFocusEffect(useCallback(() => onBack && interceptBackButton(onBack), [onBack]));

  return (
    <ScreenFrame
      {...props}
      statusBarColor="background"
      toolbar={
        <Touchable onPress={onBack ?? goBack} style={[layout.row, styles.backButton]}>
          <Icon icon={ArrowLeft} />
          <Text isBold maxScale={1.5}>
            {t('back')}
          </Text>
        </Touchable>
      }
      header={
        <Column gap="tiny" style={styles.header}>
          <Text variant="title" headingLevel={1}>
            {props.title}
          </Text>
          {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  backButton: {
    alignSelf: 'flex-start',
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.gutter,
    gap: spacing.tiny,
  },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.tiny },
});
