import {
  calculateDistanceMeters,
  estimateWalkingMinutes,
  getComingWeek,
  getLocalMinute,
  type RechargePoint,
} from '@ochava/contract';
import { useRouter } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useCity } from '@/core/api/city-context';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { CityTimeNote } from '@/core/components/city-time-note';
import { Divider } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { WeeklyHours } from '@/core/components/weekly-hours';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';

import { OpeningText } from './_opening-text';
import { getOpeningSummary } from './opening-summary';

interface PointProps {
  readonly point: RechargePoint;
}

export function PointHeader({
  point,
  onClose,
}: PointProps & { readonly onClose: () => void }): ReactNode {
  const { t, formatDistance, formatDuration } = useFormatters();
  const { walkSpeed } = useTripOptions();
  const { location } = useCurrentLocation();

  function formatWalk(distanceM: number): string {
    const duration = formatDuration(estimateWalkingMinutes(distanceM, walkSpeed));
    return `${formatDistance(distanceM)} · ${t('common.walkTime', { duration })}`;
  }

  return (
    <SheetHeader
      title={point.name}
      subtitle={location ? formatWalk(calculateDistanceMeters(location, point)) : undefined}
      actions={
        <IconButton icon={X} variant="muted" label={t('recharge.backToList')} onPress={onClose} />
      }
    />
  );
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

export function WalkButton({ point }: PointProps): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  return (
    <Button
      icon={Footprints}
      title={t('recharge.walkThere')}
      onPress={() => router.navigate(getPlanHref({ destination: point, mode: 'walk' }))}
    />
  );
}
