import { type Alert, getAlertText } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useMemo } from 'react';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useStopLookup } from '@/core/api/use-stop-lookup';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { CityTimeNote } from '@/core/components/city-time-note';
import { ConnectionBanner, type RefreshableQuery } from '@/core/components/connection-banner';
import { DividedRows } from '@/core/components/divider';
import { MapScreen } from '@/core/components/map-screen';
import { RouteLegend } from '@/core/components/map-screen/route-legend';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { MapFeatureReference } from '@/core/map/map-canvas-props';
import { getPlanHref, getStopHref } from '@/core/navigation/hrefs';

import {
  findOnlyReplacement,
  listAffectedDirections,
  listAlertLines,
  listClosedStops,
} from '../../domain/alert-details';
import { AffectedLineRow } from './_affected-line-row';
import { AlertHeader } from './_alert-header';
import { ClosedStopRows, getReplacementHref } from './_closed-stop-rows';
import { InformationLink } from './_information-link';
import { useAlertMap } from './use-alert-map';

const SHEET_RATIO = 0.58;

function MainAction({ alert }: { readonly alert: Alert }): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const destination = findOnlyReplacement(alert);
  if (!destination) {
    return (
      <Button
        icon={Route}
        title={t('alerts.detail.planTrip')}
        onPress={() => router.navigate(getPlanHref({}))}
      />
    );
  }
  const label = t('alerts.detail.walkToNamedStop', { name: destination.name });
  return (
    <Button
      icon={Footprints}
      title={isLargeText ? t('alerts.detail.walkToStop') : label}
      label={label}
      onPress={() => router.navigate(getPlanHref({ destination, mode: 'walk' }))}
    />
  );
}

interface AlertDetailProps {
  readonly alert: Alert;
  readonly query: RefreshableQuery;
}

export function AlertDetail({ alert, query }: AlertDetailProps): ReactNode {
  const { language } = useFormatters();
  const router = useRouter();
  const getStop = useStopLookup();
  const cityLines = useApiQuery(getLinesQuery).data;
  const lines = useMemo(() => listAlertLines(alert, cityLines ?? []), [alert, cityLines]);
  const directions = useMemo(() => listAffectedDirections(alert, lines), [alert, lines]);
  const map = useAlertMap(alert, directions, getStop);
  const { body } = getAlertText(alert, language);
  const [lineColor, otherColor] = new Set(lines.map(({ color }) => color));

  function openMarkedStop({ id }: MapFeatureReference): void {
    const replacement = alert.affectedSegments
      .flatMap(({ replacementStops }) => replacementStops)
      .find(({ stopId }) => stopId === id);
    router.navigate(
      replacement ? getReplacementHref(replacement) : getStopHref(getStop(id) ?? { id }),
    );
  }

  return (
    <MapScreen
      map={{ ...map, onFeaturePress: openMarkedStop }}
      sheetRatio={SHEET_RATIO}
      header={<AlertHeader alert={alert} lines={lines} />}
      legend={
        <RouteLegend
          effects={directions.flatMap(({ effects }) => effects)}
          lineColor={otherColor ? undefined : lineColor}
        />
      }
      footer={<MainAction alert={alert} />}
    >
      <ConnectionBanner query={query} />
      {body !== '' && <AppText>{body}</AppText>}
      {alert.url && <InformationLink url={alert.url} />}
      <DividedRows>
        {listClosedStops(alert).map(({ stopId, replacements }) => {
          const stop = getStop(stopId);
          return (
            stop && (
              <ClosedStopRows key={stopId} stop={stop} replacements={replacements} lines={lines} />
            )
          );
        })}
        {directions.map((affected) => (
          <AffectedLineRow
            key={`${affected.line.id} ${affected.direction.directionId}`}
            {...affected}
            getStop={getStop}
          />
        ))}
      </DividedRows>
      <CityTimeNote />
    </MapScreen>
  );
}
