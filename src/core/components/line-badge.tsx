import type { LineSummary } from '@ochava/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLineColors } from '../theme/line-colors';
import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './app-text';

interface LineBadgeProps {
  readonly line: Pick<LineSummary, 'shortName' | 'color'>;
  readonly isCompact?: boolean;
}

export function LineBadge({ line, isCompact = false }: LineBadgeProps): ReactNode {
  const { fill, onFill } = getLineColors(line.color, useTheme().colorScheme);
  return (
    <View style={[styles.badge, isCompact && styles.compactBadge, { backgroundColor: fill }]}>
      <AppText
        variant={isCompact ? 'caption' : 'secondary'}
        weight="bold"
        align="center"
        style={{ color: onFill }}
      >
        {line.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    minWidth: 56,
    maxWidth: 160,
    minHeight: 30,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
  },
  compactBadge: { minWidth: 36, minHeight: 22, paddingHorizontal: 6, borderRadius: 6 },
});
