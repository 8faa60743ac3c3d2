import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppCore } from '../app-core';
import { useDisplayMetrics } from '../device/display-metrics';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SHADOWS, SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';
import { AppText } from './app-text';

/** Vertical space, in points, that the toast leaves for a screen's main button. */
const FOOTER_CLEARANCE = 80;

const TOAST_KINDS = {
  success: { Icon: CircleCheck, background: 'text', durationMs: 4000 },
  error: { Icon: CircleAlert, background: 'danger', durationMs: 7000 },
  alarm: { Icon: BellRing, background: 'text', durationMs: 8000 },
} as const;

/** Shows the current toast above the screen's main button and the keyboard. Touches pass through it. */
export function ToastHost(): ReactNode {
  const { overlayStore, screenReader } = useAppCore();
  const { colors } = useTheme();
  const { insets } = useDisplayMetrics();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const bottom = Math.max(insets.bottom, keyboardHeight) + FOOTER_CLEARANCE;
  const toast = useStore(overlayStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    screenReader.announceText(toast.message);
    const timer = setTimeout(
      () => overlayStore.setState({ toast: null }),
      TOAST_KINDS[toast.kind ?? 'success'].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, overlayStore, screenReader]);

  if (!toast) return null;
  const { Icon, background } = TOAST_KINDS[toast.kind ?? 'success'];

  return (
    <View style={[styles.layer, { bottom }]}>
      <Animated.View
        entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors[background] }]}
      >
        <Icon size={ICON_SIZES.medium} color={colors.surface} />
        <AppText variant="secondary" weight="medium" color="surface" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.banner,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1 },
});
