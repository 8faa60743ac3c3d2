import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { Touchable } from '../touchable';
import { SheetSurface } from './_sheet-surface';
import {
  DRAG_THRESHOLD,
  SheetDragContext,
  type SheetPosition,
  useEnclosingSheetDrag,
  useSheetDrag,
} from './use-sheet-drag';

const HANDLE_AREA_HEIGHT = 21;

function DragArea(viewProps: ViewProps): ReactNode {
  const { onUpdate, onDeactivate } = useEnclosingSheetDrag();
  const dragGesture = usePanGesture({
    onUpdate,
    onDeactivate,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

interface SheetProps extends SheetPosition, PropsWithChildren {
  /** Distance from the top of the screen to the top of the expanded sheet. */
  readonly expandedTop: number;
  /** Content drawn over the map directly above the sheet. It moves with the sheet. */
  readonly accessory: ReactNode;
  readonly header: ReactNode;
  /** Content that stays at the bottom of the screen at every detent. */
  readonly footer: ReactNode;
  readonly onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** A draggable bottom sheet. It moves with a transform, so it is laid out only when a movement starts or ends. */
export function Sheet(props: SheetProps): ReactNode {
  const { heights, detent, onDetentChange, expandedTop } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const drag = useSheetDrag({ heights, detent, onDetentChange });
  const { visibleHeight, isExpanded } = drag;

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, heights.expanded - visibleHeight.get()) }],
  }));
  // A moving sheet has its expanded size. A settled one shrinks to its visible part, so that scrolling
  // and screen readers reach the last row.
  const sizeStyle = useAnimatedStyle(() => ({
    marginBottom: visibleHeight.get() === heights[detent] ? heights.expanded - heights[detent] : 0,
  }));
  // The accessory's area ends at the top edge of the sheet and fits an accessory of any height.
  const accessoryBounds = { top: expandedTop - heights.expanded, height: heights.expanded };

  return (
    <SheetDragContext value={drag}>
      <View style={[styles.clipArea, { paddingTop: expandedTop }]}>
        {/* Reanimated inlines its styles, and react-native-web ignores an inline `box-none`. */}
        <Animated.View
          pointerEvents="box-none"
          style={[styles.accessoryArea, accessoryBounds, offsetStyle]}
        >
          {props.accessory}
        </Animated.View>
        <Animated.View testID="sheet" style={[styles.panel, sizeStyle, offsetStyle]}>
          <View style={styles.handleArea}>
            <DragArea>
              <Touchable
                label={t(isExpanded ? 'common.map.collapseSheet' : 'common.map.expandSheet')}
                aria-expanded={isExpanded}
                onPress={() => onDetentChange(detent === 'resting' ? 'expanded' : 'resting')}
                style={styles.handleButton}
              >
                <View style={[styles.handle, { backgroundColor: colors.divider }]} />
              </Touchable>
            </DragArea>
          </View>
          <SheetSurface style={styles.surface}>
            <DragArea onLayout={props.onHeaderLayout} style={styles.header}>
              {props.header}
            </DragArea>
            {props.children}
          </SheetSurface>
        </Animated.View>
      </View>
      <SheetSurface>{props.footer}</SheetSurface>
    </SheetDragContext>
  );
}

const styles = StyleSheet.create({
  clipArea: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  panel: { flex: 1 },
  accessoryArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
  },
  surface: {
    flex: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
    overflow: 'hidden',
  },
  // The touch target extends above the sheet, so that it covers no control of the header.
  handleArea: {
    position: 'absolute',
    top: HANDLE_AREA_HEIGHT - MIN_TOUCH_TARGET,
    zIndex: 1,
    alignSelf: 'center',
  },
  handleButton: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    paddingBottom: SPACING.sm,
  },
  handle: { width: 38, height: 5, borderRadius: RADII.round },
  header: {
    paddingTop: HANDLE_AREA_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
