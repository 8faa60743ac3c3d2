import { type ReactElement, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { GestureDetector, ScrollView, usePanGesture } from 'react-native-gesture-handler';

import { DRAG_THRESHOLD, useEnclosingSheetDrag } from './use-sheet-drag';

/**
 * The scroll view of a sheet's body; a virtualized list takes it as `renderScrollComponent`. While the content
 * is at its top, a drag moves the sheet, except that an upward drag scrolls an expanded sheet.
 */
export function SheetScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps): ReactElement {
  const { isExpanded, onUpdate, onDeactivate } = useEnclosingSheetDrag();
  const [isAtTop, setIsAtTop] = useState(true);
  const dragGesture = usePanGesture({
    onUpdate,
    onDeactivate,
    enabled: isAtTop,
    activeOffsetY: isExpanded ? DRAG_THRESHOLD : [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: isExpanded ? -DRAG_THRESHOLD : undefined,
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.body}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          {...scrollViewProps}
          requireToFail={dragGesture}
          onScroll={(event) => {
            setIsAtTop(event.nativeEvent.contentOffset.y <= 0);
            onScroll?.(event);
          }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
