import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/use-formatters';
import type { RunningDisplay } from '../../transit/arrival-display';
import { formatArrivalDay } from '../../transit/arrival-messages';
import { AppText } from '../app-text';
import { QuantityText } from '../quantity-text';

export function ArrivalTime({ display }: { readonly display: RunningDisplay }): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime } = formatters;
  const day = formatArrivalDay(formatters, display);
  const color = display.isRealtime ? 'primary' : 'text';
  switch (display.kind) {
    case 'arriving':
      return (
        <AppText variant="headline" weight="bold" color={color}>
          {t('transit.arriving')}
        </AppText>
      );
    case 'countdown':
      return <QuantityText value={display.minutes} unit={t('units.minuteSymbol')} color={color} />;
    case 'clockTime':
      return (
        <View>
          {day !== null && (
            <AppText variant="caption" weight="semibold" color={color}>
              {day}
            </AppText>
          )}
          <QuantityText value={formatClockTime(display.time)} color={color} />
        </View>
      );
  }
}
