import { type DirectionId, type Line, type LineDirection } from '@ochava/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapScreen } from '@/core/components/map-screen';
import { RouteLegend } from '@/core/components/map-screen/route-legend';
import { SheetScrollView } from '@/core/components/map-screen/sheet-scroll-view';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import type { MapFeatureReference } from '@/core/map/map-canvas-props';
import { SPACING } from '@/core/theme/tokens';

import type { TimelineEntry } from '../../domain/line-timeline';
import { LineAlerts } from './_line-alerts';
import { LineHeader } from './_line-header';
import { LineHours } from './_line-hours';
import { TimelineRow } from './_timeline-row';
import { useLineRoute } from './use-line-route';
import { useLineScene } from './use-line-scene';

const SHEET_RATIO = 0.5;

interface LineDetailProps {
  readonly line: Line;
  readonly direction: LineDirection;
  readonly cityLines: readonly Line[];
}

export function LineDetail({ line, direction, cityLines }: LineDetailProps): ReactNode {
  const router = useRouter();
  const { insets } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const [selection, setSelection] = useState<MapFeatureReference | null>(null);
  const route = useLineRoute(line, direction);
  const scene = useLineScene(route);
  const { timeline, vehicles } = route;

  function changeDirection(directionId: DirectionId): void {
    router.setParams({ direction: directionId });
    setSelection(null);
    listRef.current?.scrollToTop();
  }

  /** Selects the pressed stop, or the next stop of the pressed vehicle. */
  function selectFeature({ id }: MapFeatureReference): void {
    const vehicle = vehicles.find(({ tripId }) => tripId === id);
    const index = vehicle?.nextStopIndex ?? timeline.findIndex(({ key }) => key === id);
    const entry = timeline[index];
    if (!entry) return;
    setSelection({ kind: 'point', id: entry.key });
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  const header = <LineHeader route={route} onDirectionChange={changeDirection} />;
  return (
    <MapScreen
      map={{
        scene: { ...scene, selection },
        focus: { key: `${line.id} ${direction.directionId}`, coordinates: direction.shape },
        onFeaturePress: selectFeature,
        onMapPress: () => setSelection(null),
      }}
      sheetRatio={SHEET_RATIO}
      isScrollable={false}
      header={!isLargeText && header}
      legend={<RouteLegend effects={route.effects} lineColor={line.color} />}
    >
      <FlashList
        ref={listRef}
        data={timeline}
        renderScrollComponent={SheetScrollView}
        keyExtractor={({ key }) => key}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {isLargeText && header}
            <LineAlerts lineId={line.id} vehiclesQuery={route.vehiclesQuery} />
            {timeline[0] && (
              <LineHours line={line} direction={direction} firstStop={timeline[0].stop} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <TimelineRow
            line={line}
            cityLines={cityLines}
            entry={item}
            hasVehicle={vehicles.some(({ nextStopIndex }) => nextStopIndex === index)}
            isSelected={item.key === selection?.id}
          />
        )}
      />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
