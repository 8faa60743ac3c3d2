import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useAppCore } from '../app-core';
import { useDoublePressGuard } from './double-press-guard';
import { InteractionPreferencesContext } from './interaction-preferences';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

const DEFAULT_HINT_KEYS = {
  button: 'common.hints.activate',
  link: 'common.hints.activate',
  switch: 'common.hints.toggle',
  checkbox: 'common.hints.toggle',
  radio: 'common.hints.select',
} as const;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'onPress' | 'role' | 'style'
> {
  /** The sentence that a screen reader reads for the whole control. */
  readonly label: string;
  /**
   * The accessibility hint. It describes the result of a press, not the gesture, and has a default
   * for each role.
   */
  readonly hint?: string;
  readonly role?: keyof typeof DEFAULT_HINT_KEYS;
  /** Names the action, and makes the control ignore a double press that began on another one. */
  readonly actionTitle?: string;
  /** Controls of one group accept one press of a double press, as when a deletion shifts a list. */
  readonly pressGroup?: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The base of every control: one labelled element with opacity and haptic feedback. */
export function Touchable({
  label,
  hint,
  role = 'button',
  actionTitle,
  pressGroup,
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { t } = useTranslation();
  const { hapticsService, pressStore } = useAppCore();
  const isGuarded = useDoublePressGuard(actionTitle);
  const { hasAccessibilityHints, hasHapticFeedback } = use(InteractionPreferencesContext);

  function handlePress(): void {
    const { recentPressGroup, recordPress } = pressStore.getState();
    if (pressGroup === recentPressGroup) return;
    if (hasHapticFeedback) hapticsService.playTap();
    recordPress(pressGroup);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hasAccessibilityHints ? (hint ?? t(DEFAULT_HINT_KEYS[role])) : undefined}
      disabled={isGuarded || disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
