import { type Alert, getAlertText, type Line, type Notice } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { TouchablePanel } from '@/core/components/panel';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getAlertHref } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import { describeAlertPeriod } from '@/core/transit/alert-messages';

import { listAlertLines, listClosedStops } from '../../domain/alert-details';
import { AlertBadges, describeAlertBadges } from '../alert-badges';

interface AlertCardProps {
  readonly alert: Alert | Notice;
  readonly cityLines: readonly Line[];
  readonly now: Date;
}

export function AlertCard({ alert, cityLines, now }: AlertCardProps): ReactNode {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const router = useRouter();
  const { title, body } = getAlertText(alert, formatters.language);
  const lines = listAlertLines(alert, cityLines);
  const count = 'kind' in alert ? listClosedStops(alert).length : 0;
  const closedStopsText = count > 0 ? formatters.t('alerts.closedStopCount', { count }) : null;
  const labelParts = [
    describeAlertBadges(formatters, { alert, lines }),
    title || body,
    describeAlertPeriod(formatters, alert, { now, style: 'spoken' }),
    closedStopsText,
  ];

  return (
    <TouchablePanel
      label={labelParts.filter(Boolean).join('. ')}
      onPress={() => router.navigate(getAlertHref(alert.id))}
      style={styles.card}
    >
      <View style={styles.badgeRow}>
        <AlertBadges alert={alert} lines={lines} />
        <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />
      </View>
      <View style={styles.texts}>
        {title !== '' && (
          <AppText variant="headline" weight={'kind' in alert ? 'semibold' : 'regular'}>
            {title}
          </AppText>
        )}
        {body !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {body}
          </AppText>
        )}
      </View>
      <View style={[styles.facts, { borderTopColor: colors.divider }]}>
        <Tag icon={Clock} text={describeAlertPeriod(formatters, alert, { now })} />
        {closedStopsText && <Tag icon={MapPinX} text={closedStopsText} />}
      </View>
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  badgeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  texts: { gap: SPACING.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
