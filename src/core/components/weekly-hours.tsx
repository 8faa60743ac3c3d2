import { type ComingWeek, getLocalMinute, getWeekdayIndex } from '@ochava/contract';
import { daysInWeek, minutesInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCity } from '../api/city-context';
import { useNow } from '../api/use-now';
import { capitalizeText } from '../i18n/time-formatters';
import { useFormatters } from '../i18n/use-formatters';
import { SPACING } from '../theme/tokens';
import { AccessibleGroup } from './accessible-group';
import { AppText } from './app-text';
import { buildWeeklyHoursRows, type TimeRange, type WeeklyHoursRow } from './weekly-hours-rows';

function formatDays(t: TFunction, { firstDayIndex, lastDayIndex }: WeeklyHoursRow): string {
  if (lastDayIndex - firstDayIndex === daysInWeek - 1) return t('hours.everyDay');
  const weekdaysFromSunday = t('units.weekdays', { returnObjects: true });
  const firstDay = capitalizeText(weekdaysFromSunday[(firstDayIndex + 1) % daysInWeek] ?? '');
  const lastDay = weekdaysFromSunday[(lastDayIndex + 1) % daysInWeek];
  return firstDayIndex === lastDayIndex ? firstDay : t('hours.dayRange', { firstDay, lastDay });
}

/** Formats a minute of the day as a clock time. The end of the day is "24:00". */
function formatMinute(minute: number): string {
  const minuteOfDay = minute > minutesInDay ? minute - minutesInDay : minute;
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

function formatRange(t: TFunction, range: TimeRange): { text: string; spokenText: string } {
  const [startMinute, endMinute] = range;
  if (endMinute - startMinute === minutesInDay) {
    return { text: t('hours.allDay'), spokenText: t('hours.allDay') };
  }
  const [startTime, endTime] = range.map(formatMinute);
  return {
    text: `${startTime} – ${endTime}`,
    spokenText: t('hours.spokenTimeRange', { startTime, endTime }),
  };
}

interface WeeklyHoursProps {
  readonly week: ComingWeek;
  /** Text for a day that has no interval. Defaults to "Closed". */
  readonly closedText?: string;
}

/** A table of the coming week's hours, with today's row emphasized. */
export function WeeklyHours({ week, closedText }: WeeklyHoursProps): ReactNode {
  const { t, formatList } = useFormatters();
  const todayIndex = getWeekdayIndex(getLocalMinute(useNow(60_000), useCity().timeZone));
  const emptyDayText = closedText ?? t('hours.closed');

  return (
    <View style={styles.table}>
      {buildWeeklyHoursRows(week.intervals).map((row) => {
        const days = formatDays(t, row);
        const ranges = row.ranges.map((range) => formatRange(t, range));
        const spokenHours = formatList(ranges.map(({ spokenText }) => spokenText)) || emptyDayText;
        const isToday = row.firstDayIndex <= todayIndex && todayIndex <= row.lastDayIndex;
        const emphasis = isToday
          ? ({ weight: 'semibold' } as const)
          : ({ color: 'textSecondary' } as const);
        return (
          <AccessibleGroup
            key={row.firstDayIndex}
            label={`${days}, ${spokenHours}`}
            style={styles.row}
          >
            <AppText variant="secondary" {...emphasis}>
              {days}
            </AppText>
            <AppText variant="secondary" align="right" {...emphasis}>
              {ranges.map(({ text }) => text).join('\n') || emptyDayText}
            </AppText>
          </AccessibleGroup>
        );
      })}
      {week.isUnusual && (
        <AppText variant="caption" color="textSecondary">
          {t('hours.unusualWeek')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
