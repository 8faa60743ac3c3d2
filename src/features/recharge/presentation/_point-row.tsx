import type { RechargePoint, WithDistance } from '@ochava/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useCity } from '@/core/api/city-context';
import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';

import { OpeningText } from './_opening-text';
import { getOpeningSummary } from './opening-summary';

interface PointRowProps {
  readonly point: WithDistance<RechargePoint>;
  readonly now: Date;
  /** False when distances are measured from the map's centre, not from the rider or an address. */
  readonly hasDistance: boolean;
  readonly onSelect: (pointId: string) => void;
}

export function PointRow({ point, now, hasDistance, onSelect }: PointRowProps): ReactNode {
  const formatters = useFormatters();
  const summary = getOpeningSummary(point, { formatters, now, timeZone: useCity().timeZone });
  const spokenDistance = hasDistance && formatters.formatSpokenDistance(point.distanceM);

  return (
    <ListRow
      icon={Wallet}
      tone={summary.tone === 'danger' ? 'neutral' : summary.tone}
      title={point.name}
      subtitle={<OpeningText summary={summary} variant="caption" />}
      trailing={
        hasDistance && (
          <AppText variant="secondary" weight="semibold">
            {formatters.formatDistance(point.distanceM)}
          </AppText>
        )
      }
      label={[point.name, spokenDistance, summary.status, summary.nextChange]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(point.id)}
    />
  );
}
