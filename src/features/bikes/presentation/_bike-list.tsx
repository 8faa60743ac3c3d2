import type { ReactElement, ReactNode } from 'react';

import { Divider } from '@/core/components/divider';
import { SheetList } from '@/core/components/map-screen/sheet-list';
import { SectionHeading } from '@/core/components/section-heading';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { MapFeatureReference } from '@/core/map/map-canvas-props';

import type { BikeListItem } from '../domain/bike-list';
import type { StationResource } from '../domain/station-availability';
import { PathRow } from './_path-row';
import { StationRow } from './_station-row';

interface BikeListProps {
  readonly items: readonly BikeListItem[];
  /**
   * The list scrolls to the top when this key changes. It must stay the same when the same rows are
   * refreshed.
   */
  readonly contentKey: string;
  readonly resource: StationResource;
  readonly now: Date;
  /** False when distances are measured from the map's center, not from the rider. */
  readonly hasDistance: boolean;
  readonly onSelect: (feature: MapFeatureReference) => void;
  /** Banners and states, which scroll with the rows. */
  readonly children: ReactNode;
}

export function BikeList({
  items,
  contentKey,
  resource,
  now,
  hasDistance,
  onSelect,
  children,
}: BikeListProps): ReactNode {
  const { t } = useFormatters();

  function renderItem({ item, index }: { item: BikeListItem; index: number }): ReactElement {
    if (item.kind === 'heading') return <SectionHeading title={t(`bikes.sections.${item.key}`)} />;
    const distanceM = hasDistance ? item.distanceM : null;
    return (
      <>
        {items[index - 1]?.kind === item.kind && <Divider />}
        {item.kind === 'station' ? (
          <StationRow
            station={item.station}
            distanceM={distanceM}
            resource={resource}
            now={now}
            onPress={() => onSelect({ kind: 'point', id: item.station.id })}
          />
        ) : (
          <PathRow
            path={item.path}
            distanceM={distanceM}
            onPress={() => onSelect({ kind: 'line', id: item.path.id })}
          />
        )}
      </>
    );
  }

  return (
    <SheetList
      resetKey={contentKey}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={renderItem}
      ItemSeparatorComponent={undefined}
      keyboardDismissMode="on-drag"
    >
      {children}
    </SheetList>
  );
}
