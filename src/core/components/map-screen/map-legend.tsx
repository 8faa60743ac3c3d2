import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { AccessibleGroup } from '../accessible-group';
import { AppText } from '../app-text';

const SWATCH_STROKES = {
  solid: { x1: 2, x2: 20, strokeWidth: 4, strokeLinecap: 'round' },
  thin: { x1: 2, x2: 20, strokeWidth: 2.5, strokeLinecap: 'round' },
  dashed: { x1: 0, x2: 22, strokeWidth: 4, strokeDasharray: '9 4' },
  dotted: { x1: 2, x2: 21, strokeWidth: 3.5, strokeLinecap: 'round', strokeDasharray: '0.1 6' },
  area: { x1: 7, x2: 15, strokeWidth: 12, strokeLinecap: 'round' },
  dot: { x1: 11, x2: 11.1, strokeWidth: 10, strokeLinecap: 'round' },
} as const;

export interface MapLegendItem {
  readonly title: string;
  readonly color: string;
  readonly swatch: keyof typeof SWATCH_STROKES | 'ring';
}

export function MapLegend({ items }: { readonly items: readonly MapLegendItem[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AccessibleGroup
      label={t('common.map.legend', { items: items.map(({ title }) => title).join(', ') })}
      style={[styles.legend, { backgroundColor: colors.surface }]}
    >
      {items.map(({ title, color, swatch }) => (
        <View key={title} style={styles.item}>
          <Svg width={22} height={12}>
            {swatch === 'ring' ? (
              <Circle cx={11} cy={6} r={4} fill="none" stroke={color} strokeWidth={2} />
            ) : (
              <Line y1={6} y2={6} stroke={color} {...SWATCH_STROKES[swatch]} />
            )}
          </Svg>
          <AppText variant="caption">{title}</AppText>
        </View>
      ))}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.banner,
    boxShadow: SHADOWS.floating,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
