import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme/tokens';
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
  readonly header: ReactNode;
  readonly onHeaderLayout: (event: LayoutChangeEvent) => void;
}

export function Sheet({ header, onHeaderLayout, children, ...position }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { detent, onDetentChange } = position;
  const drag = useSheetDrag(position);
  const { height, isExpanded } = drag;
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <SheetDragContext value={drag}>
      <Animated.View style={heightStyle}>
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
        <SheetSurface>
          <DragArea onLayout={onHeaderLayout} style={styles.header}>
            {header}
          </DragArea>
          {children}
        </SheetSurface>
      </Animated.View>
    </SheetDragContext>
  );
}

const styles = StyleSheet.create({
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
