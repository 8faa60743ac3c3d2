import type { BikePath } from '@ochava/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapLegend } from '@/core/components/map-screen/map-legend';
import { useTheme } from '@/core/theme/theme';

import { getPathLineStyle } from './bike-styles';

const LEGEND_ENTRIES = [
  { kind: 'protected', swatch: 'solid' },
  { kind: 'lane', swatch: 'thin' },
  { kind: 'shared', swatch: 'dotted' },
] as const;

/** A legend of the path kinds that occur in `paths`. */
export function PathLegend({ paths }: { readonly paths: readonly BikePath[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = LEGEND_ENTRIES.filter(({ kind }) => paths.some((path) => path.kind === kind)).map(
    ({ kind, swatch }) => ({
      title: t(`bikes.path.kinds.${kind}`),
      color: getPathLineStyle(kind, colors).color,
      swatch,
    }),
  );
  return items.length > 0 && <MapLegend items={items} />;
}
