import { toWallClock } from '@ochava/contract';
import type { ReactNode } from 'react';

import { useCity } from '../api/city-context';
import { useNow } from '../api/use-now';
import { useFormatters } from '../i18n/use-formatters';
import { AppText } from './app-text';

/**
 * A note that clock times are in the city's time zone. It renders only if the device has a
 * different UTC offset.
 */
export function CityTimeNote(): ReactNode {
  const { t } = useFormatters();
  const city = useCity();
  const now = useNow(60_000);
  const cityOffsetMinutes = (now.getTime() - toWallClock(now, city.timeZone).getTime()) / 60_000;
  if (cityOffsetMinutes === now.getTimezoneOffset()) return null;

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('common.cityTimeNote', { city: city.name })}
    </AppText>
  );
}
