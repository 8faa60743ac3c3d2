import type { Point } from '@ochava/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '../../app-core';
import { useCurrentLocation } from '../../device/use-current-location';
import { IconButton } from '../icon-button';

/**
 * A button that centres the map on the rider. It is hidden when the location permission is denied.
 */
export function LocateButton({
  onLocate,
}: {
  readonly onLocate: (location: Point) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { locationService, showToast } = useAppCore();
  const { permission, location, requestPermission, updateLocation } = useCurrentLocation();
  if (permission === 'denied') return null;

  async function locateRider(): Promise<void> {
    if (permission !== 'granted' && (await requestPermission()) !== 'granted') return;
    if (location) return onLocate(location);
    const fix = await locationService.getCurrentLocation();
    updateLocation(fix);
    if (fix) onLocate(fix);
    else showToast({ kind: 'error', message: t('common.location.unavailable') });
  }

  return (
    <IconButton
      icon={LocateFixed}
      label={t('common.map.showMyLocation')}
      onPress={() => void locateRider()}
    />
  );
}
