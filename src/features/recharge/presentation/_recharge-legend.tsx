import type { ReactNode } from 'react';

import { MapLegend } from '@/core/components/map-screen/map-legend';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';

export function RechargeLegend(): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  return (
    <MapLegend
      items={[
        { title: t('hours.open'), color: colors.primary, swatch: 'dot' },
        { title: t('recharge.notOpenLegend'), color: colors.neutral, swatch: 'ring' },
      ]}
    />
  );
}
