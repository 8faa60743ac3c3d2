import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Panel } from '@/core/components/panel';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';

import type { BalanceChart } from '../domain/balance-chart';

const PLOT_HEIGHT = 84;
const DOT_RADIUS = 4.5;

interface BalanceChartPanelProps {
  readonly chart: BalanceChart;
  readonly now: Date;
}

export function BalanceChartPanel({ chart, now }: BalanceChartPanelProps): ReactNode {
  const { t, formatDayInSentence, formatSpokenMoney } = useFormatters();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const corners = chart.points.map(({ x, y }) => ({
    x: x * Math.max(0, width - DOT_RADIUS),
    y: DOT_RADIUS + (1 - y) * (PLOT_HEIGHT - 2 * DOT_RADIUS),
  }));
  const linePath = `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const lastCorner = corners.at(-1);
  const title = t('cards.history.since', { day: formatDayInSentence(chart.start, now) });
  const range = t('cards.history.spokenRange', {
    lowest: formatSpokenMoney(chart.lowestBalance),
    highest: formatSpokenMoney(chart.highestBalance),
  });

  return (
    <Panel>
      <AccessibleGroup label={`${title}. ${range}`} style={styles.content}>
        <View style={styles.header}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('cards.history.source')}
          </AppText>
        </View>
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={PLOT_HEIGHT}>
            <Path d={`${linePath}V${PLOT_HEIGHT}H0Z`} fill={colors.primaryTint} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle cx={lastCorner?.x} cy={lastCorner?.y} r={DOT_RADIUS} fill={colors.primary} />
          </Svg>
        </View>
      </AccessibleGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
