import { type AlertEffect, isServiceCut, listDetourShapes } from '@ochava/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_PALETTES } from '../../map/map-palette';
import { getLineColors } from '../../theme/line-colors';
import { useTheme } from '../../theme/theme';
import { MapLegend, type MapLegendItem } from './map-legend';

interface RouteLegendProps {
  readonly effects: readonly AlertEffect[];
  /** The feed's colour of the line; omitted if the map shows lines of several colours. */
  readonly lineColor?: string;
}

/**
 * The legend for the lines of `createRouteLines`. It renders nothing if `effects` has no detour or
 * cut.
 */
export function RouteLegend({ effects, lineColor }: RouteLegendProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { detour, cut } = MAP_PALETTES[colorScheme];

  const items: MapLegendItem[] = [];
  if (listDetourShapes(effects).length > 0) {
    items.push({ title: t('transit.alertKinds.detour'), color: detour, swatch: 'dashed' });
  }
  if (effects.some(isServiceCut)) {
    items.push({ title: t('alerts.noService'), color: cut, swatch: 'dotted' });
  }
  if (items.length === 0) return null;

  if (lineColor) {
    const color = getLineColors(lineColor, colorScheme).fill;
    items.unshift({ title: t('alerts.usualRoute'), color, swatch: 'solid' });
  }
  return <MapLegend items={items} />;
}
