import {
  type Alert,
  getAlertText,
  isAlertActive,
  type Line,
  type Notice,
  type ServiceMessage,
} from '@ochava/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/api/use-now';
import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { ScreenTitle } from '@/core/components/screen-title';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES } from '@/core/theme/tokens';
import { TEXT_VARIANTS } from '@/core/theme/typography';
import {
  describeAlertKind,
  describeAlertPeriod,
  describeOccurrence,
  type PeriodOptions,
} from '@/core/transit/alert-messages';

import { listLaterOccurrences } from '../../domain/alert-details';
import { AlertBadges, describeAlertBadges } from '../alert-badges';

/** A longer title would take more than two lines at full size. */
const MAX_FULL_SIZE_TITLE_LENGTH = 48;

interface AlertHeaderProps {
  readonly alert: Alert | Notice;
  readonly lines: readonly Line[];
}

function describeSchedule(
  formatters: Formatters,
  alert: ServiceMessage,
  options: PeriodOptions,
): string {
  const { t, formatList } = formatters;
  const period = describeAlertPeriod(formatters, alert, options);
  const nextText = isAlertActive(alert, options.now)
    ? period
    : t('alerts.period.upcoming', { period });
  const laterPeriods = listLaterOccurrences(alert, options.now).map((occurrence) =>
    describeOccurrence(formatters, occurrence, options),
  );
  if (laterPeriods.length === 0) return nextText;
  return `${nextText}\n${t('alerts.period.later', { periods: formatList(laterPeriods) })}`;
}

export function AlertHeader({ alert, lines }: AlertHeaderProps): ReactNode {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const { fontScale } = useDisplayMetrics();
  const now = useNow();
  const title =
    getAlertText(alert, formatters.language).title || describeAlertKind(formatters, alert);
  const isTitleCompact = useIsLargeText() || title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  const ScheduleIcon = isAlertActive(alert, now) ? Clock : CalendarClock;

  return (
    <View style={styles.header}>
      <AccessibleGroup
        label={describeAlertBadges(formatters, { alert, lines })}
        style={styles.badges}
      >
        <AlertBadges alert={alert} lines={lines} />
      </AccessibleGroup>
      <ScreenTitle variant={isTitleCompact ? 'headline' : 'title'} weight="bold">
        {title}
      </ScreenTitle>
      <AccessibleGroup
        label={describeSchedule(formatters, alert, { now, style: 'spoken' })}
        style={styles.schedule}
      >
        <View
          style={[styles.scheduleIcon, { height: TEXT_VARIANTS.secondary.lineHeight * fontScale }]}
        >
          <ScheduleIcon size={ICON_SIZES.inline} color={colors.textSecondary} />
        </View>
        <AppText variant="secondary" color="textSecondary" style={styles.scheduleText}>
          {describeSchedule(formatters, alert, { now })}
        </AppText>
      </AccessibleGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  badges: { marginBottom: 6 },
  schedule: { flexDirection: 'row', gap: 6 },
  scheduleIcon: { justifyContent: 'center' },
  scheduleText: { flex: 1 },
});
