import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';
import { sizes, spacing, useColors } from '../ui/theme';
import { useTextProps } from '../ui/typography';
import { type BoundFieldProps, Field, useField } from './field';

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  secureTextEntry,
  ...inputProps
}: BoundFieldProps<Values> & TextInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { style: textStyle, maxFontSizeMultiplier } = useTextProps('body', false);
  const {
    value,
    onChange,
    onBlur,
    status: { ref, error, submitCount },
  } = useField({ form, name });
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} submitCount={submitCount}>
      <View style={styles.container}>
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={secureTextEntry && !isRevealed}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          {...inputProps}
          style={[
            layout.control,
            // A line height would misalign the caret of a single-line input on iOS.
            { fontFamily: textStyle.fontFamily, fontSize: textStyle.fontSize },
            {
              color: colors.text,
              backgroundColor: colors.background,
              borderColor: error ? colors.danger : colors.outline,
            },
            inputProps.multiline && styles.multiline,
            secureTextEntry && styles.secure,
            inputProps.style,
          ]}
        />
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'hideTyping' : 'showTyping')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  multiline: {
    minHeight: 120,
    textAlignVertical: 'top',
    // A phone's input grows with its text by default.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  secure: { paddingRight: sizes.mainButton },
  revealButton: { position: 'absolute', right: spacing.tiny },
});
