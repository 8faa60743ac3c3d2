import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Touchable } from '../touchable';
import { SheetSurface } from './_sheet-surface';
import { findReleaseDetent, type SheetDetent, type SheetHeights } from './sheet-detents';

const SPRING = { duration: 350, dampingRatio: 0.9 };
const DRAG_THRESHOLD = 8;

interface SheetProps extends PropsWithChildren {
  readonly heights: SheetHeights;
  readonly detent: SheetDetent;
  readonly onDetentChange: (detent: SheetDetent) => void;
  /** Drags the sheet, together with the handle. */
  readonly header: ReactNode;
  readonly onHeaderLayout: (event: LayoutChangeEvent) => void;
}

export function Sheet({
  heights,
  detent,
  onDetentChange,
  header,
  onHeaderLayout,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const targetHeight = heights[detent];
  const height = useSharedValue(targetHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const isExpanded = detent === 'expanded';

  useEffect(() => height.set(withSpring(targetHeight, SPRING)), [height, targetHeight]);

  const dragGesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ changeY }) => {
      'worklet';
      height.set(Math.min(heights.expanded, Math.max(heights.collapsed, height.get() - changeY)));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const releaseDetent = findReleaseDetent(heights, height.get(), velocityY);
      height.set(withSpring(heights[releaseDetent], SPRING));
      scheduleOnRN(onDetentChange, releaseDetent);
    },
  });

  return (
    <Animated.View style={heightStyle}>
      <SheetSurface>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} onLayout={onHeaderLayout} style={styles.dragArea}>
            <Touchable
              label={t(isExpanded ? 'common.map.collapseSheet' : 'common.map.expandSheet')}
              aria-expanded={isExpanded}
              hitSlop={{ bottom: SPACING.xl + SPACING.xs }}
              onPress={() => onDetentChange(detent === 'resting' ? 'expanded' : 'resting')}
              style={styles.handleButton}
            >
              <View style={[styles.handle, { backgroundColor: colors.divider }]} />
            </Touchable>
            {header}
          </View>
        </GestureDetector>
        {children}
      </SheetSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dragArea: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  handleButton: {
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  handle: { width: 38, height: 5, borderRadius: RADII.round },
});
