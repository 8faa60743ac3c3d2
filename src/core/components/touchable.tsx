import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useAppCore } from '../app-core';
import { InteractionPreferencesContext } from './interaction-preferences';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'onPress' | 'role' | 'style'
> {
  /** The sentence that a screen reader reads for the whole control. */
  readonly label: string;
  /** The result of a press, read while accessibility hints are on. The screen reader names the gesture itself. */
  readonly hint?: string;
  readonly role?: 'button' | 'link' | 'switch' | 'checkbox' | 'radio';
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The base of every control: one labelled element with opacity and haptic feedback. */
export function Touchable({
  label,
  hint,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { hapticsService } = useAppCore();
  const { hasAccessibilityHints, hasHapticFeedback } = use(InteractionPreferencesContext);

  function handlePress(): void {
    if (hasHapticFeedback) hapticsService.playTap();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hasAccessibilityHints ? hint : undefined}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
