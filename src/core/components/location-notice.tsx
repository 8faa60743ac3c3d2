import LocateFixed from 'lucide-react-native/icons/locate-fixed';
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
}

/** Explains and requests the location permission, or links to the system settings once it is denied. */
export function LocationNotice({ deniedMessage }: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppCore();
  const { permission, requestPermission } = useCurrentLocation();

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
  return null;
}
