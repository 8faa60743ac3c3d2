import { type ReactElement, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useDisplayMetrics } from '../../device/display-metrics';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../divider';
import { SheetScrollView } from './sheet-scroll-view';

/** The rendered area, in viewport heights. */
const WINDOW_SIZE = 5;

interface SheetListProps<Item> extends Omit<FlatListProps<Item>, 'children'> {
  /** The list scrolls to its top when this changes. */
  readonly resetKey?: string;
  /** Holds the scroll offset while the list is unmounted, for example behind a row's detail. */
  readonly offsetRef?: RefObject<number>;
  /** Banners and states, which scroll above the rows. */
  readonly children?: ReactNode;
}

/**
 * A virtualized list of divided rows, for a `MapScreen` with `isScrollable={false}`. It does not
 * recycle its cells, so a screen reader follows the visible order after the rows are sorted again.
 */
export function SheetList<Item>({
  resetKey,
  offsetRef,
  children,
  ...listProps
}: SheetListProps<Item>): ReactElement {
  const { insets } = useDisplayMetrics();
  const listRef = useRef<FlatList<Item>>(null);
  /** Rows render in batches, so the saved offset is applied until the content is long enough. */
  const pendingOffsetRef = useRef(0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    pendingOffsetRef.current = 0;
  }, [resetKey]);
  useEffect(() => {
    pendingOffsetRef.current = offsetRef?.current ?? 0;
  }, [offsetRef]);

  return (
    <FlatList
      ref={listRef}
      renderScrollComponent={(props) => <SheetScrollView {...props} />}
      windowSize={WINDOW_SIZE}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom }}
      onContentSizeChange={() => {
        const offset = pendingOffsetRef.current;
        if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
      }}
      onScrollBeginDrag={() => (pendingOffsetRef.current = 0)}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        if (Math.ceil(contentOffset.y) >= pendingOffsetRef.current) pendingOffsetRef.current = 0;
        // A throttled event can arrive after the list has unmounted, with an offset of 0.
        if (offsetRef && listRef.current) offsetRef.current = contentOffset.y;
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
