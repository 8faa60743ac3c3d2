import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';

import { describePathDirection, getPathName } from '../data/bike-messages';
import type { MeasuredPath } from '../domain/measured-path';
import { PATH_KIND_ICONS } from './bike-styles';

interface PathRowProps {
  readonly path: MeasuredPath;
  /** Distance from the rider, or null if the rider's location is unknown. */
  readonly distanceM: number | null;
  readonly onPress: () => void;
}

export function PathRow({ path, distanceM, onPress }: PathRowProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatDistance, formatSpokenDistance } = formatters;
  const name = getPathName(path, formatters);
  const attributeTexts = [
    t(`bikes.path.kinds.${path.kind}`),
    describePathDirection(path, formatters),
  ];
  const listDistanceTexts = (formatValue: (valueM: number) => string): string[] => [
    t('bikes.path.length', { distance: formatValue(path.polyline.lengthM) }),
    ...(distanceM === null ? [] : [t('bikes.distanceAway', { distance: formatValue(distanceM) })]),
  ];

  return (
    <ListRow
      icon={PATH_KIND_ICONS[path.kind]}
      tone="bike"
      title={name}
      subtitle={attributeTexts.join(' · ')}
      label={[name, ...attributeTexts, ...listDistanceTexts(formatSpokenDistance)].join(', ')}
      onPress={onPress}
    >
      <Tag text={listDistanceTexts(formatDistance).join(' · ')} />
    </ListRow>
  );
}
