import { getPointAlong, projectOntoPolyline } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MoveDown from 'lucide-react-native/icons/move-down';
import MoveLeft from 'lucide-react-native/icons/move-left';
import MoveRight from 'lucide-react-native/icons/move-right';
import MoveUp from 'lucide-react-native/icons/move-up';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { DividedRows } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';

import { describePathDirection, getPathName } from '../data/bike-messages';
import type { MeasuredPath } from '../domain/measured-path';
import { PATH_KIND_ICONS } from './bike-styles';

const HEADING_ICONS = { north: MoveUp, east: MoveRight, south: MoveDown, west: MoveLeft };

interface PathProps {
  readonly path: MeasuredPath;
}

export function PathHeader({
  path,
  onClose,
}: PathProps & { readonly onClose: () => void }): ReactNode {
  const formatters = useFormatters();
  const { t, formatDistance } = formatters;
  return (
    <SheetHeader
      title={getPathName(path, formatters)}
      subtitle={t('bikes.path.length', { distance: formatDistance(path.polyline.lengthM) })}
      actions={
        <IconButton icon={X} variant="muted" label={t('bikes.backToList')} onPress={onClose} />
      }
    />
  );
}

export function PathDetail({ path }: PathProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  return (
    <DividedRows>
      <ListRow
        icon={PATH_KIND_ICONS[path.kind]}
        tone="bike"
        title={t(`bikes.path.kinds.${path.kind}`)}
        subtitle={t(`bikes.path.kindDescriptions.${path.kind}`)}
      />
      <ListRow
        icon={path.isOneWay ? HEADING_ICONS[path.heading] : ArrowLeftRight}
        tone="bike"
        title={describePathDirection(path, formatters)}
        subtitle={t(
          path.isOneWay ? 'bikes.path.oneWayDescription' : 'bikes.path.twoWayDescription',
        )}
      />
    </DividedRows>
  );
}

/** Plans a trip to the point of the path that is nearest to the rider, or else to its start. */
export function PathAction({ path }: PathProps): ReactNode {
  const formatters = useFormatters();
  const router = useRouter();
  const { location } = useCurrentLocation();

  function openPlan(): void {
    const alongM = location ? projectOntoPolyline(path.polyline, location).alongM : 0;
    const destination = {
      ...getPointAlong(path.polyline, alongM),
      name: getPathName(path, formatters),
    };
    router.navigate(getPlanHref({ destination }));
  }

  return <Button icon={Route} title={formatters.t('bikes.path.planTrip')} onPress={openPlan} />;
}
