import type { Leg } from '@ochava/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { getLegLineStyle } from '@/core/components/leg-styles';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';
import { TEXT_VARIANTS } from '@/core/theme/typography';

const TIME_COLUMN_WIDTH = 46;
const NODE_SIZE = 16;

/**
 * The row clips this fixed length. Android does not recompute a percentage length when the row
 * grows.
 */
const RAIL_LENGTH = 10_000;

interface TimelineRowProps extends PropsWithChildren {
  readonly time: string;
  readonly placeName: string;
  /** A stop's number and description. */
  readonly placeDetails: readonly string[];
  /** The leg that starts at this row. Its rail extends to the next row. */
  readonly leg?: Leg;
}

export function TimelineRow({
  time,
  placeName,
  placeDetails,
  leg,
  children,
}: TimelineRowProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const color = leg ? getLegLineStyle(leg, colorScheme).color : colors.danger;
  const nodeCenter = (TEXT_VARIANTS.headline.lineHeight * fontScale) / 2;
  const timeText = (
    <AppText aria-hidden variant="secondary" weight="semibold" style={styles.time}>
      {time}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{timeText}</View>}
      <View>
        {leg && (
          <View style={[styles.rail, { top: nodeCenter, bottom: -nodeCenter }]}>
            <Svg width={NODE_SIZE} height="100%">
              <Line
                x1="50%"
                x2="50%"
                y1={0}
                y2={RAIL_LENGTH}
                stroke={color}
                strokeLinecap="round"
                {...(leg.mode === 'walk'
                  ? { strokeWidth: 4, strokeDasharray: '0.1 9' }
                  : { strokeWidth: 6 })}
              />
            </Svg>
          </View>
        )}
        <View
          style={[
            styles.node,
            {
              marginTop: nodeCenter - NODE_SIZE / 2,
              borderColor: color,
              backgroundColor: colors.surface,
            },
          ]}
        />
      </View>
      <View style={[styles.content, leg && styles.legContent]}>
        {isLargeText && timeText}
        <View accessible role="heading" aria-label={[time, placeName, ...placeDetails].join(', ')}>
          <AppText variant="headline">{placeName}</AppText>
          {placeDetails.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {placeDetails.join(' · ')}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  time: { lineHeight: TEXT_VARIANTS.headline.lineHeight, fontVariant: ['tabular-nums'] },
  rail: { position: 'absolute', width: NODE_SIZE },
  node: { width: NODE_SIZE, height: NODE_SIZE, borderWidth: 4, borderRadius: RADII.round },
  content: { flex: 1, gap: SPACING.sm },
  legContent: { paddingBottom: SPACING.lg },
});
