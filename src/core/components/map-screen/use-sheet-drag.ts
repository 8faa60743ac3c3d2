import { useEffect } from 'react';
import type { PanGestureConfig } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createRequiredContext } from '../../required-context';
import { findReleaseDetent, type SheetDetent, type SheetHeights } from './sheet-detents';

const SPRING = { duration: 350, dampingRatio: 0.9 };

/** Vertical travel, in points, after which a touch is a drag. */
export const DRAG_THRESHOLD = 6;

export interface SheetPosition {
  readonly heights: SheetHeights;
  readonly detent: SheetDetent;
  readonly onDetentChange: (detent: SheetDetent) => void;
}

/** The state of a sheet, and the callbacks of a pan gesture that moves it. */
interface SheetDrag extends Pick<PanGestureConfig, 'onUpdate' | 'onDeactivate'> {
  /** Distance from the top of the sheet to the bottom of the screen. */
  readonly visibleHeight: SharedValue<number>;
  readonly isExpanded: boolean;
}

export const [SheetDragContext, useEnclosingSheetDrag] =
  createRequiredContext<SheetDrag>('SheetDragContext');

export function useSheetDrag({ heights, detent, onDetentChange }: SheetPosition): SheetDrag {
  const targetHeight = heights[detent];
  const visibleHeight = useSharedValue(targetHeight);

  useEffect(
    () => visibleHeight.set(withSpring(targetHeight, SPRING)),
    [visibleHeight, targetHeight],
  );

  return {
    visibleHeight,
    isExpanded: detent === 'expanded',
    onUpdate: ({ changeY }) => {
      'worklet';
      visibleHeight.set(
        Math.min(heights.expanded, Math.max(heights.collapsed, visibleHeight.get() - changeY)),
      );
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const releaseDetent = findReleaseDetent(heights, visibleHeight.get(), velocityY);
      visibleHeight.set(withSpring(heights[releaseDetent], SPRING));
      scheduleOnRN(onDetentChange, releaseDetent);
    },
  };
}
