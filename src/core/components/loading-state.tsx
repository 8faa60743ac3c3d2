import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type DimensionValue, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADII, SHADOWS, SPACING } from '../theme/tokens';

const SKELETON_TITLE_WIDTHS = ['62%', '48%', '70%', '54%'] as const;

interface SkeletonBlockProps {
  readonly width?: DimensionValue;
  readonly height: number;
  readonly radius?: number;
}

export function SkeletonBlock({
  width,
  height,
  radius = RADII.badge,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

function SkeletonRows(): ReactNode {
  return SKELETON_TITLE_WIDTHS.map((titleWidth) => (
    <View key={titleWidth} style={styles.row}>
      <SkeletonBlock width={40} height={40} radius={RADII.round} />
      <View style={styles.rowTexts}>
        <SkeletonBlock width={titleWidth} height={16} />
        <SkeletonBlock width="34%" height={12} />
      </View>
    </View>
  ));
}

/** A spinner over a skeleton, which defaults to list rows. */
export function LoadingState({ children = <SkeletonRows /> }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={styles.container}
    >
      {children}
      <View style={styles.overlay}>
        <ActivityIndicator
          aria-hidden
          color={colors.primary}
          style={[styles.spinner, { backgroundColor: colors.surface }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  rowTexts: { flex: 1, gap: SPACING.sm },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: SPACING.md, borderRadius: RADII.round, boxShadow: SHADOWS.floating },
});
