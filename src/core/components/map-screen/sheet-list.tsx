import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayMetrics } from '../../device/display-metrics';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../divider';
import { SheetScrollView } from './sheet-scroll-view';

interface SheetListProps<Item> extends FlashListProps<Item> {
  readonly ref?: Ref<FlashListRef<Item>>;
  /** Banners and states, which scroll above the rows. */
  readonly children?: ReactNode;
}

/** A virtualized list of divided rows, for a `MapScreen` with `isScrollable={false}`. */
export function SheetList<Item>({ children, ...listProps }: SheetListProps<Item>): ReactElement {
  const { insets } = useDisplayMetrics();
  return (
    <FlashList
      renderScrollComponent={SheetScrollView}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
