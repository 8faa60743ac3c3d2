import type { Departure } from '@ochava/contract';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';

import { useCity } from '@/core/api/city-context';
import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { CityTimeNote } from '@/core/components/city-time-note';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { ColorName } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { type DepartureHour, findNextDeparture, groupByHour } from '../domain/service-day';

/** The part of the window's height that stays above the next departure's row. */
const SCROLL_MARGIN_RATIO = 0.15;
const HOUR_COLUMN_WIDTH = 32;

interface HourRowProps {
  readonly hour: DepartureHour;
  readonly next: Departure | undefined;
  readonly isPast: (departure: Departure) => boolean;
  readonly isCancelled: (departure: Departure) => boolean;
  readonly onLayout?: (event: LayoutChangeEvent) => void;
}

function HourRow({
  hour: { hour, isAfterMidnight, departures },
  next,
  isPast,
  isCancelled,
  onLayout,
}: HourRowProps): ReactNode {
  const { t, formatClockTime, formatList } = useFormatters();
  const { colors } = useTheme();
  const { fontScale } = useDisplayMetrics();
  const times = formatList(departures.map(({ departureTime }) => formatClockTime(departureTime)));
  const sentences = [
    isAfterMidnight && t('timetable.afterMidnight'),
    t('timetable.spoken.hour', { times }),
    ...departures
      .filter(isCancelled)
      .map(({ departureTime }) =>
        t('timetable.spoken.cancelled', { time: formatClockTime(departureTime) }),
      ),
    next &&
      departures.includes(next) &&
      t('timetable.spoken.next', { time: formatClockTime(next.departureTime) }),
  ];

  function getMinuteColor(departure: Departure): ColorName {
    if (departure === next) return 'onPrimary';
    if (isCancelled(departure)) return 'danger';
    return isPast(departure) ? 'textSecondary' : 'text';
  }

  function renderMinute(departure: Departure): ReactNode {
    const isNext = departure === next;
    return (
      <View
        key={`${departure.tripId} ${departure.departureTime}`}
        style={[styles.minute, isNext && { backgroundColor: colors.primary }]}
      >
        <AppText
          variant="secondary"
          weight={isNext ? 'bold' : undefined}
          color={getMinuteColor(departure)}
          style={[styles.digits, isCancelled(departure) && styles.cancelled]}
        >
          {formatClockTime(departure.departureTime).slice(-2)}
        </AppText>
      </View>
    );
  }

  return (
    <AccessibleGroup
      label={sentences.filter(Boolean).join('. ')}
      onLayout={onLayout}
      style={[styles.hourRow, { borderColor: colors.divider }]}
    >
      <View style={[styles.hour, { width: HOUR_COLUMN_WIDTH * fontScale }]}>
        <AppText
          variant="headline"
          weight="bold"
          color={departures.every(isPast) ? 'textSecondary' : 'text'}
        >
          {hour}
        </AppText>
      </View>
      <View style={styles.minutes}>{departures.map(renderMinute)}</View>
    </AccessibleGroup>
  );
}

interface HourListProps extends PropsWithChildren {
  /** Stays above the list, or scrolls with it when text is large. */
  readonly header: ReactNode;
  readonly departures: readonly Departure[];
  readonly serviceDate: string;
  readonly isCurrentDay: boolean;
  readonly cancelledTripIds: ReadonlySet<string>;
  readonly now: Date;
}

/** The hours of one day, scrolled to the next departure. `children` replace an empty list. */
export function HourList({
  header,
  departures,
  serviceDate,
  isCurrentDay,
  cancelledTripIds,
  now,
  children,
}: HourListProps): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const { timeZone } = useCity();
  const { insets, height } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrolledListKey = useRef('');
  const listKey = `${serviceDate} ${departures[0]?.tripId}`;
  const hours = groupByHour(departures, serviceDate, timeZone);
  const firstNightHour = hours.find(({ isAfterMidnight }) => isAfterMidnight);
  const isCancelled = ({ tripId }: Departure): boolean => cancelledTripIds.has(tripId);
  const runningDepartures = departures.filter((departure) => !isCancelled(departure));
  const next = isCurrentDay ? findNextDeparture(runningDepartures, now) : undefined;
  const initialHour = hours.find((hour) => next && hour.departures.includes(next)) ?? hours[0];
  const isPast = (departure: Departure): boolean =>
    isCurrentDay && !findNextDeparture([departure], now);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (scrolledListKey.current === listKey) return;
    scrolledListKey.current = listKey;
    const y = next ? Math.max(0, layout.y - height * SCROLL_MARGIN_RATIO) : 0;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
      {!isLargeText && header}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        style={[styles.list, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.listContent}
      >
        {isLargeText && header}
        {hours.length === 0 && children}
        {hours.flatMap((hour, index) => [
          hour === firstNightHour && (
            <AppText
              key="midnight"
              aria-hidden
              variant="caption"
              weight="semibold"
              color="textSecondary"
              style={styles.midnight}
            >
              {t('timetable.afterMidnight')}
            </AppText>
          ),
          <HourRow
            key={`${listKey} ${index}`}
            hour={hour}
            next={next}
            isPast={isPast}
            isCancelled={isCancelled}
            onLayout={hour === initialHour ? scrollToRow : undefined}
          />,
        ])}
        <CityTimeNote />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SPACING.lg },
  list: { flex: 1, borderRadius: RADII.card },
  listContent: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  hourRow: { flexDirection: 'row', paddingVertical: 6, borderBottomWidth: 1 },
  hour: { paddingVertical: 3 },
  minutes: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  minute: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.badge },
  digits: { fontVariant: ['tabular-nums'] },
  cancelled: { textDecorationLine: 'line-through' },
  midnight: { paddingTop: SPACING.md },
});
