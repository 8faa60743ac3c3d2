import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '../app-core';
import { useCurrentLocation } from '../device/use-current-location';
import { Banner } from './banner';

interface LocationNoticeProps {
  /**
   * Message that tells the rider which functions remain available when the location permission is
   * denied.
   */
  readonly deniedMessage?: string;
  /** Message that tells the rider what an approximate location affects. */
  readonly approximateMessage?: string;
}

/**
 * Explains and requests the location permission, links to the system settings once it is denied,
 * or warns of an approximate location.
 */
export function LocationNotice({
  deniedMessage,
  approximateMessage,
}: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppCore();
  const { permission, requestPermission, location, isApproximate } = useCurrentLocation();

  if (permission === 'undetermined') {
    return (
      <Banner
        tone="accent"
        icon={LocateFixed}
        title={t('common.location.requestTitle')}
        message={t('common.location.requestMessage')}
        actionTitle={t('common.location.allow')}
        onPress={() => void requestPermission()}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="neutral"
        icon={MapPinOff}
        title={t('common.location.deniedTitle')}
        message={deniedMessage ?? t('common.location.deniedMessage')}
        actionTitle={t('common.openSettings')}
        onPress={openSystemSettings}
      />
    );
  }
  if (!location || !isApproximate) return null;
  return (
    <Banner
      tone="neutral"
      icon={LocateOff}
      title={t('common.location.approximateTitle')}
      message={approximateMessage ?? t('common.location.approximateMessage')}
    />
  );
}
