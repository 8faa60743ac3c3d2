import type { RechargePoint, WithDistance } from '@ochava/contract';
import { FlashList } from '@shopify/flash-list';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { AppText } from '@/core/components/app-text';
import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { SheetScrollView } from '@/core/components/map-screen/sheet-scroll-view';
import { useDisplayMetrics } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { OpeningText } from './_opening-text';
import { getOpeningSummary } from './opening-summary';

interface RowProps {
  readonly now: Date;
  /** False when distances are measured from the map's centre, not from the rider. */
  readonly hasDistance: boolean;
  readonly onSelect: (pointId: string) => void;
}

function PointRow({
  point,
  now,
  hasDistance,
  onSelect,
}: RowProps & { readonly point: WithDistance<RechargePoint> }): ReactNode {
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

interface PointListProps extends RowProps {
  readonly points: readonly WithDistance<RechargePoint>[];
  /** Banners and states, which scroll with the rows. */
  readonly children: ReactNode;
}

export function PointList({ points, children, ...rowProps }: PointListProps): ReactElement {
  const { insets } = useDisplayMetrics();
  return (
    <FlashList
      renderScrollComponent={SheetScrollView}
      data={points}
      keyExtractor={(point) => point.id}
      renderItem={({ item }) => <PointRow point={item} {...rowProps} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
