import { type AlertEffect, isStopSegment } from '@ochava/contract';
import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopLookup } from '@/core/api/use-stop-lookup';
import { LineBadge } from '@/core/components/line-badge';
import { ListRow } from '@/core/components/list-row';
import { getLineHref } from '@/core/navigation/hrefs';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';

import type { AffectedDirection } from '../../domain/alert-details';

function describeEffects(
  t: TFunction,
  effects: readonly AlertEffect[],
  getStop: StopLookup,
): string {
  const routeEffects = effects.filter(({ segment }) => !isStopSegment(segment));
  if (routeEffects.length === 0) {
    const count = effects.flatMap(({ segment }) => segment.closedStopIds).length;
    if (count > 0) return t('alerts.closedStopCount', { count });
    const stopIds = effects.flatMap(({ segment }) => segment.stopIds);
    const stops = stopIds.map((stopId) => getStop(stopId)?.name ?? stopId).join('; ');
    return t('alerts.detail.affectedStops', { stops });
  }

  const descriptions = routeEffects.map(({ alert: { kind }, segment: { stopIds } }) => {
    if (stopIds.length === 0) return t(`alerts.detail.${kind}WholeRoute`);
    const names = stopIds.map((stopId) => getStop(stopId)?.name ?? stopId);
    return t(`alerts.detail.${kind}Segment`, { from: names.at(0), to: names.at(-1) });
  });
  return descriptions.join('. ');
}

interface AffectedLineRowProps extends AffectedDirection {
  readonly getStop: StopLookup;
}

export function AffectedLineRow({
  line,
  direction,
  effects,
  getStop,
}: AffectedLineRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { directionId, headsign } = direction;
  const description = describeEffects(t, effects, getStop);
  return (
    <ListRow
      leading={<LineBadge line={line} />}
      title={t('lines.toHeadsign', { headsign })}
      subtitle={description}
      label={`${formatLineToHeadsign(t, line, headsign)}. ${description}`}
      onPress={() => router.navigate(getLineHref(line.id, directionId))}
    />
  );
}
