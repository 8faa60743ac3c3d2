import type { Alert, Line } from '@ochava/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { LineBadge } from '@/core/components/line-badge';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getLineHref } from '@/core/navigation/hrefs';
import { SPACING } from '@/core/theme/tokens';
import { describeAlertKind } from '@/core/transit/alert-messages';

import { getLineTitle } from '../../domain/line-title';

interface LineRowProps {
  readonly line: Line;
  readonly activeAlerts: readonly Alert[];
}

export function LineRow({ line, activeAlerts }: LineRowProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const router = useRouter();
  const title = getLineTitle(line);
  const stopCountText = t('lines.stopCount', { count: line.stopIds.length });
  const kindsByText = new Map(
    activeAlerts
      .filter(({ lineIds }) => lineIds.includes(line.id))
      .map((alert) => [describeAlertKind(formatters, alert), alert.kind]),
  );

  return (
    <ListRow
      leading={<LineBadge line={line} />}
      title={title}
      label={[
        t('transit.line', { line: line.shortName }),
        title,
        stopCountText,
        ...kindsByText.keys(),
      ].join(', ')}
      onPress={() => router.navigate(getLineHref(line.id))}
    >
      <View style={styles.tags}>
        <Tag icon={VEHICLE_ICONS[line.vehicleType]} text={stopCountText} />
        {[...kindsByText].map(([text, kind]) => (
          <Tag key={text} {...ALERT_KIND_STYLES[kind]} text={text} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
