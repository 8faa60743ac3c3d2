import { type ReactNode, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';

import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { TEXT_VARIANTS } from '../theme/typography';
import { InteractionPreferencesContext } from './interaction-preferences';

/** Hexadecimal alpha. iOS makes the selection translucent itself; Android would hide the text under it. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '4D' : '';

export interface InputBoxProps extends TextInputProps {
  readonly label: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly hasError?: boolean;
  readonly isRound?: boolean;
  readonly ref?: Ref<TextInputInstance>;
}

/** The bordered text input inside `TextField` and `SearchField`. */
export function InputBox({
  label,
  leading,
  trailing,
  hasError = false,
  isRound = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslation();
  const { hasAccessibilityHints } = use(InteractionPreferencesContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.divider;
  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : validBorderColor,
    borderRadius: isRound ? RADII.sheet : RADII.banner,
  };

  return (
    <View style={[styles.box, boxStyle]}>
      {leading}
      <TextInput
        aria-label={label}
        accessibilityHint={hasAccessibilityHints ? t('common.hints.type') : undefined}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary + SELECTION_ALPHA}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 84, textAlignVertical: 'top' },
});
