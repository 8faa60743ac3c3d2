import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useTheme } from '@/core/theme/theme';
import { MIN_TOUCH_TARGET, RADII } from '@/core/theme/tokens';

export interface GridCell {
  readonly text: string;
  readonly label: string;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

interface NumberGridProps {
  readonly title: string;
  readonly cells: readonly GridCell[];
}

/**
 * A radio group of short numbers, six to a row. Large text has three to a row and omits the disabled
 * cells, which would fill the screen.
 */
export function NumberGrid({ title, cells }: NumberGridProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const width = isLargeText ? '33.3%' : '16.6%';
  const visibleCells = isLargeText ? cells.filter(({ isDisabled }) => !isDisabled) : cells;
  return (
    <View>
      <AppText aria-hidden variant="caption" weight="semibold" color="textSecondary">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {visibleCells.map(({ text, label, isSelected, isDisabled, onPress }) => (
          <Touchable
            key={text}
            role="radio"
            label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.cell, { width }]}
          >
            <View
              style={[
                styles.surface,
                { backgroundColor: isSelected ? colors.primary : colors.background },
              ]}
            >
              <AppText variant="headline" color={isSelected ? 'onPrimary' : 'text'}>
                {text}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2, marginTop: 2 },
  cell: { minHeight: MIN_TOUCH_TARGET, padding: 2 },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.banner },
});
