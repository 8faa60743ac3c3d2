import { getComingWeek, getLocalMinute, type RechargePoint } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useCity } from '@/core/api/city-context';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { CityTimeNote } from '@/core/components/city-time-note';
import { Divider } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { WeeklyHours } from '@/core/components/weekly-hours';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';

import { usePointWalk } from '../data/use-point-walk';
import { OpeningText } from './_opening-text';
import { getOpeningSummary } from './opening-summary';

/** Beyond this straight-line distance, the main button plans a trip with every mode. */
const MAX_WALK_DISTANCE_M = 2000;

interface PointProps {
  readonly point: RechargePoint;
}

interface PointHeaderProps extends PointProps {
  /** True if the list measures from a searched address. The walk still starts at the rider. */
  readonly hasAddress: boolean;
  readonly onClose: () => void;
}

export function PointHeader({ point, hasAddress, onClose }: PointHeaderProps): ReactNode {
  const { t, formatDistance, formatDuration } = useFormatters();
  const walk = usePointWalk(point);

  function formatWalk(): string | undefined {
    if (!walk) return undefined;
    if (!walk.route)
      return t('recharge.straightDistance', { distance: formatDistance(walk.straightDistanceM) });
    const duration = formatDuration(walk.route.durationMin);
    return `${formatDistance(walk.route.distanceM)} · ${t('common.walkTime', { duration })}`;
  }

  const walkText = formatWalk();
  return (
    <SheetHeader
      title={point.name}
      subtitle={walkText && hasAddress ? t('recharge.fromLocation', { walk: walkText }) : walkText}
      actions={
        <IconButton icon={X} variant="muted" label={t('recharge.backToList')} onPress={onClose} />
      }
    />
  );
}

export function NoWalkBanner({ point }: PointProps): ReactNode {
  const { t } = useFormatters();
  const problem = usePointWalk(point)?.problem;
  return problem && <Banner tone="warning" icon={RouteOff} title={t(`recharge.${problem}`)} />;
}

export function PointHours({ point, now }: PointProps & { readonly now: Date }): ReactNode {
  const formatters = useFormatters();
  const { timeZone } = useCity();
  const summary = getOpeningSummary(point, { formatters, now, timeZone });
  const week = getComingWeek(point, getLocalMinute(now, timeZone));
  return (
    <>
      <OpeningText summary={summary} variant="body" />
      {week === null && point.hours !== '' && <AppText>{point.hours}</AppText>}
      {week && (
        <>
          <Divider />
          <WeeklyHours week={week} />
          <CityTimeNote />
        </>
      )}
    </>
  );
}

export function DirectionsButton({ point }: PointProps): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { problem, straightDistanceM = 0 } = usePointWalk(point) ?? {};
  const isWalkable = !problem && straightDistanceM <= MAX_WALK_DISTANCE_M;
  const href = getPlanHref({ destination: point, mode: isWalkable ? 'walk' : undefined });
  return (
    <Button
      icon={isWalkable ? Footprints : Route}
      title={t(isWalkable ? 'recharge.walkThere' : 'recharge.planTrip')}
      onPress={() => router.navigate(href)}
    />
  );
}
