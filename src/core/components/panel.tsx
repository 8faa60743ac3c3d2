import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADII, SHADOWS, SPACING } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

/** A rounded, padded surface on the screen background. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.panel, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

export function TouchablePanel({ style, ...touchableProps }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.panel, { backgroundColor: colors.surface }, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
