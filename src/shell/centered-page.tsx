import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';

/** A page for the states in which no navigator exists. */
export function CenteredPage({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl * 2,
  },
});
