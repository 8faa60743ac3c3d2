import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';

import type { MeasuredPath } from '../domain/measured-path';
import { describePathDirection, getPathName } from './bike-messages';
import { PATH_KIND_ICONS } from './bike-styles';

interface PathRowProps {
  readonly path: MeasuredPath;
  /** From the rider; null if their location is unknown. */
  readonly distanceM: number | null;
  readonly onPress: () => void;
}

export function PathRow({ path, distanceM, onPress }: PathRowProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatDistance, formatSpokenDistance } = formatters;
  const name = getPathName(path, formatters);
  const traits = [t(`bikes.path.kinds.${path.kind}`), describePathDirection(path, formatters)];
  const listDistances = (formatValue: (valueM: number) => string): string[] => [
    t('bikes.path.length', { distance: formatValue(path.polyline.lengthM) }),
    ...(distanceM === null ? [] : [t('bikes.distanceAway', { distance: formatValue(distanceM) })]),
  ];

  return (
    <ListRow
      icon={PATH_KIND_ICONS[path.kind]}
      tone="bike"
      title={name}
      subtitle={traits.join(' · ')}
      label={[name, ...traits, ...listDistances(formatSpokenDistance)].join(', ')}
      onPress={onPress}
    >
      <Tag text={listDistances(formatDistance).join(' · ')} />
    </ListRow>
  );
}
