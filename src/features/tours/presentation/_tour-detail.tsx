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
import type { MapFeatureReference, MapScene } from '@/core/map/map-canvas-props';
import { getStopHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';

import { getTourSummary } from '../data/tour-messages';
import type { TourPoint, TranslatedTour } from '../domain/translated-tour';
import { PointRow } from './_point-row';
import { TourActions } from './_tour-actions';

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
  const { walkSpeed } = useTripOptions();
  const points = tour.places;
  const hasStairs = tour.route?.legs.some(({ steps }) => steps.some((step) => step.hasStairs));
  // A later timetable can remove a stop that the tour still names.
  const stops = useMemo(
    () => [...new Set(tour.stopIds)].flatMap((stopId) => findStop(stopId) ?? []),
    [tour, findStop],
  );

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
        // Later points draw on top, and the start must stay visible where places overlap.
        ...[...points].reverse().map(({ number, coordinate }) => ({
          id: `point ${number}`,
          coordinate,
          color,
          strokeColor: ON_CARD_COLOR,
          label: String(number),
        })),
      ],
    }),
    [tour, points, stops, color, colors],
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
    setSelectedPoint(points.find(({ number }) => id === `point ${number}`));
  }

  return (
    <MapScreen
      map={{
        scene: { ...scene, markers },
        focus: { key: tour.id, coordinates: tour.extent },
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
