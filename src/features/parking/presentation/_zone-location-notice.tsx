import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { LocationNotice } from '@/core/components/location-notice';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';

/** Says why the driver's zone is unknown, if the location is missing or approximate. */
export function ZoneLocationNotice(): ReactNode {
  const { t } = useFormatters();
  const { location, isApproximate } = useCurrentLocation();
  if (!location || !isApproximate)
    return <LocationNotice deniedMessage={t('parking.locationDenied')} />;
  return (
    <Banner
      tone="neutral"
      icon={LocateOff}
      title={t('parking.approximate.title')}
      message={t('parking.approximate.message')}
    />
  );
}
