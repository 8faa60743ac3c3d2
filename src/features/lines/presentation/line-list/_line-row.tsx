import type { Alert, Line } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { LineBadge } from '@/core/components/line-badge';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getLineHref } from '@/core/navigation/hrefs';
import { SPACING } from '@/core/theme/tokens';
import { describeAlertKind } from '@/core/transit/alert-messages';

import { describeLine } from '../../domain/line-description';

interface LineRowProps {
  readonly line: Line;
  readonly isStarred: boolean;
  readonly activeAlerts: readonly Alert[];
}

export function LineRow({ line, isStarred, activeAlerts }: LineRowProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const router = useRouter();
  const { title, subtitle } = describeLine(line);
  const lineText = t('transit.line', { line: line.shortName });
  // Two headsigns are too long for a row's title.
  const texts =
    title === line.longName ? { title } : { title: subtitle ?? lineText, subtitle: title };
  const kindsByText = new Map(
    activeAlerts
      .filter(({ lineIds }) => lineIds.includes(line.id))
      .map((alert) => [describeAlertKind(formatters, alert), alert.kind]),
  );

  return (
    <ListRow
      leading={<LineBadge line={line} />}
      {...texts}
      label={[lineText, title, subtitle, isStarred && t('lines.starred'), ...kindsByText.keys()]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(getLineHref(line.id))}
    >
      <View style={styles.tags}>
        {isStarred && <Tag icon={Star} tone="warning" text={t('lines.starred')} />}
        {line.vehicleType !== 'bus' && (
          <Tag
            icon={VEHICLE_ICONS[line.vehicleType]}
            text={capitalizeText(t(`transit.vehicles.${line.vehicleType}`))}
          />
        )}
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
