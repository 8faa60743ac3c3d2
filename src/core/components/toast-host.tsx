import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppCore } from '../app-core';
import { useDisplayMetrics } from '../device/display-metrics';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SHADOWS, SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';
import { AppText } from './app-text';
import { ICON_BUTTON_SIZE } from './icon-button';

const DURATIONS_MS = { success: 4000, error: 7000 };

/** Shows the current toast below the screen's header. Touches pass through it. */
export function ToastHost(): ReactNode {
  const { overlayStore, screenReader } = useAppCore();
  const { colors } = useTheme();
  const { insets } = useDisplayMetrics();
  const toast = useStore(overlayStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    screenReader.announceText(toast.message);
    const timer = setTimeout(
      () => overlayStore.setState({ toast: null }),
      DURATIONS_MS[toast.kind ?? 'success'],
    );
    return () => clearTimeout(timer);
  }, [toast, overlayStore, screenReader]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  const Icon = isError ? CircleAlert : CircleCheck;

  return (
    <View style={[styles.layer, { top: insets.top + ICON_BUTTON_SIZE + SPACING.lg }]}>
      <Animated.View
        entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}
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
