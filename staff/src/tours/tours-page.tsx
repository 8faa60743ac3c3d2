import { adminToursResponseSchema } from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { Bike, Compass, Footprints, TriangleAlert } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../components/badges.tsx';
import { Banner } from '../components/banner.tsx';
import { Panel, SelectableCard } from '../components/panel.tsx';
import { EmptyState, QueryState } from '../components/query-state.tsx';
import { RecordActions } from '../components/record-actions.tsx';
import { getResourceQuery } from '../core/queries.ts';
import { useSavedId } from '../core/use-saved-id.ts';
import { CityMap, MapFocus } from '../map/city-map.tsx';
import { TourLayers } from './tour-layers.tsx';

const MODE_STYLES = {
  walk: { tone: 'accent', icon: Footprints },
  bike: { tone: 'bike', icon: Bike },
} as const;

export function ToursPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getResourceQuery('/admin/tours', adminToursResponseSchema));
  const savedId = useSavedId();
  const [selectedId, setSelectedId] = useState(savedId);
  const tours = query.data?.tours ?? [];
  const selectedTour = tours.find(({ id }) => id === selectedId) ?? tours[0];
  return (
    <main className="workspace">
      <Panel title={t('tours.title')} createLabel={t('tours.new')}>
        <QueryState query={query}>
          {() => (
            <ul className="stack">
              {tours.map((tour) => (
                <SelectableCard
                  key={tour.id}
                  isSelected={tour === selectedTour}
                  onSelect={() => setSelectedId(tour.id)}
                  summary={
                    <>
                      <span className="row">
                        <Tag {...MODE_STYLES[tour.mode ?? 'walk']}>
                          {t(`tours.modes.${tour.mode ?? 'walk'}`)}
                        </Tag>
                        {tour.unresolvedStops.length > 0 && (
                          <Tag tone="danger" icon={TriangleAlert}>
                            {t('common.needsReview')}
                          </Tag>
                        )}
                      </span>
                      <strong className="headline">{tour.title}</strong>
                      <span className="caption">
                        {t('tours.pointCount', { count: tour.points.length })}
                      </span>
                    </>
                  }
                >
                  {tour.unresolvedStops.length > 0 && (
                    <Banner tone="warning">
                      {t('tours.unresolved', { count: tour.unresolvedStops.length })}
                    </Banner>
                  )}
                  <p className="plain-text clamped">{tour.description}</p>
                  <RecordActions collection="tours" record={tour} />
                </SelectableCard>
              ))}
            </ul>
          )}
        </QueryState>
        {query.data?.tours.length === 0 && <EmptyState icon={Compass} message={t('tours.empty')} />}
      </Panel>
      <CityMap>
        <MapFocus coordinates={selectedTour?.points ?? []} />
        {selectedTour && <TourLayers {...selectedTour} />}
      </CityMap>
    </main>
  );
}
