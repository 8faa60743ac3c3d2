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
  readonly height: SharedValue<number>;
  readonly isExpanded: boolean;
}

export const [SheetDragContext, useEnclosingSheetDrag] =
  createRequiredContext<SheetDrag>('SheetDragContext');

export function useSheetDrag({ heights, detent, onDetentChange }: SheetPosition): SheetDrag {
  const targetHeight = heights[detent];
  const height = useSharedValue(targetHeight);

  useEffect(() => height.set(withSpring(targetHeight, SPRING)), [height, targetHeight]);

  return {
    height,
    isExpanded: detent === 'expanded',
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
  };
}
