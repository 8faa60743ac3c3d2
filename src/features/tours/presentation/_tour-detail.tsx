import { toCoordinate } from '@ochava/contract';
import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useStopLookup } from '@/core/api/use-stop-lookup';
import { Banner } from '@/core/components/banner';
import { DividedRows } from '@/core/components/divider';
import { MapScreen } from '@/core/components/map-screen';
import { MapLegend, type MapLegendItem } from '@/core/components/map-screen/map-legend';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { Paragraphs } from '@/core/components/paragraphs';
import { SectionHeading } from '@/core/components/section-heading';
import { StopRow } from '@/core/components/stop-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { MAP_ZOOM_LIMITS } from '@/core/map/map-camera';
import type { MapFeatureReference, MapFocus, MapScene } from '@/core/map/map-canvas-props';
import { getStopHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { useTheme } from '@/core/theme/theme';

import { getTourSummary } from '../data/tour-messages';
import type { TourPoint, TranslatedTour } from '../domain/translated-tour';
import { PointRow } from './_point-row';
import { TourActions } from './_tour-actions';
import { buildPlacePoints } from './place-points';

interface TourDetailProps {
  readonly tour: TranslatedTour;
  readonly color: string;
}

export function TourDetail({ tour, color }: TourDetailProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { colors } = useTheme();
  const router = useRouter();
  const findStop = useStopLookup();
  const cityLines = useApiQuery(getLinesQuery).data;
  const [selectedPoint, setSelectedPoint] = useState<TourPoint>();
  const [sharedCircleFocus, setSharedCircleFocus] = useState<MapFocus>();
  const { walkSpeed } = useTripOptions();
  const points = tour.places;
  const hasStairs = tour.route?.legs.some(({ steps }) => steps.some((step) => step.hasStairs));
  // A later timetable can remove a stop that the tour still names.
  const stops = useMemo(
    () => [...new Set(tour.stopIds)].flatMap((stopId) => findStop(stopId) ?? []),
    [tour, findStop],
  );
  const placePoints = useMemo(() => buildPlacePoints(points, color), [points, color]);

  const scene = useMemo<MapScene>(
    () => ({
      lines: tour.path.length > 1 ? [{ id: 'route', coordinates: tour.path, color, width: 5 }] : [],
      points: [
        ...stops.map((stop) => ({
          id: `stop ${stop.id}`,
          coordinate: toCoordinate(stop),
          color: colors.surface,
          strokeColor: colors.primary,
        })),
        ...placePoints,
      ],
    }),
    [tour, placePoints, stops, color, colors],
  );
  const markers = selectedPoint && [
    {
      id: 'selection',
      coordinate: selectedPoint.coordinate,
      icon: MapPin,
      color,
      label: selectedPoint.name,
    },
  ];
  const legendItems: MapLegendItem[] = [
    { title: t('tours.placeLegend'), color, swatch: 'dot' },
    { title: t('tours.stopLegend'), color: colors.primary, swatch: 'ring' },
  ];

  function handleFeaturePress({ id }: MapFeatureReference): void {
    const pressedStop = stops.find((stop) => id === `stop ${stop.id}`);
    if (pressedStop) router.navigate(getStopHref(pressedStop));
    const places = placePoints.find((point) => point.id === id)?.places ?? [];
    setSelectedPoint(places.length === 1 ? places[0] : undefined);
    if (places.length <= 1) return;
    setSharedCircleFocus((previous) => ({
      // A new key moves the camera also if the same circle is pressed again.
      key: `${previous?.key} ${id}`,
      coordinates: places.map(({ coordinate }) => coordinate),
      zoom: MAP_ZOOM_LIMITS.maxZoom,
    }));
  }

  return (
    <MapScreen
      map={{
        scene: { ...scene, markers },
        focus: sharedCircleFocus ?? { key: tour.id, coordinates: tour.extent },
        onFeaturePress: handleFeaturePress,
        onMapPress: () => setSelectedPoint(undefined),
      }}
      legend={stops.length > 0 && <MapLegend items={legendItems} />}
      header={
        <SheetHeader
          title={tour.title}
          subtitle={getTourSummary(tour, walkSpeed, formatters).text}
        />
      }
      footer={<TourActions tour={tour} />}
    >
      {!tour.route && <Banner tone="neutral" icon={RouteOff} title={t('tours.noRoute')} />}
      {hasStairs && <Banner tone="warning" icon={TriangleAlert} title={t('tours.hasStairs')} />}
      <Paragraphs text={tour.description} />
      <SectionHeading title={t('tours.places')} />
      <DividedRows>
        {points.map((point) => (
          <PointRow key={point.number} point={point} color={color} />
        ))}
      </DividedRows>
      {stops.length > 0 && <SectionHeading title={t('tours.stops')} />}
      <DividedRows>
        {stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} cityLines={cityLines} />
        ))}
      </DividedRows>
    </MapScreen>
  );
}
