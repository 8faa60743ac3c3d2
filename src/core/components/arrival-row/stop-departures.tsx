import type { LineSummary, StopArrivals } from '@ochava/contract';
import type { ReactNode } from 'react';

import type { Formatters } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/use-formatters';
import type { ArrivalGroup } from '../../transit/arrival-groups';
import { describeNextArrivals } from '../../transit/arrival-messages';
import { describeNoArrivals } from '../../transit/stop-messages';
import { Tag } from '../tag';
import { CompactArrivalRow } from './compact-arrival-row';

export interface StopDepartures {
  readonly response: StopArrivals;
  readonly groups: readonly ArrivalGroup[];
  readonly isLineStarred: (line: LineSummary) => boolean;
}

interface StopDeparturesProps {
  readonly departures: StopDepartures;
  readonly rowCount: number;
}

/** Returns the spoken equivalent of `StopDepartureRows`. */
export function describeStopDepartures(
  formatters: Formatters,
  { response, groups }: StopDepartures,
  rowCount: number,
): string {
  return (
    describeNextArrivals(formatters, groups.slice(0, rowCount)) ||
    describeNoArrivals(formatters, response)
  );
}

/** The first `rowCount` lines of a stop, or the reason why it has none. */
export function StopDepartureRows({
  departures: { response, groups, isLineStarred },
  rowCount,
}: StopDeparturesProps): ReactNode {
  const formatters = useFormatters();
  if (groups.length === 0) return <Tag text={describeNoArrivals(formatters, response)} />;
  return groups
    .slice(0, rowCount)
    .map((group) => (
      <CompactArrivalRow key={group.key} group={group} isStarred={isLineStarred(group.line)} />
    ));
}
