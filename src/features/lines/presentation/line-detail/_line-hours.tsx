import type { Departure, Line, LineDirection, Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getTimetableHref } from '@/core/navigation/hrefs';
import { describeHeadway } from '@/features/timetable/data/headway-messages';
import {
  getStopTimetableQuery,
  useCurrentServiceDate,
} from '@/features/timetable/data/timetable-queries';
import { calculateHeadway } from '@/features/timetable/domain/service-day';

interface LineHoursProps {
  readonly line: Line;
  readonly direction: LineDirection;
  readonly firstStop: Stop;
}

function describeDay(
  formatters: Formatters,
  departures: readonly Departure[],
  now: Date,
): { readonly suffix?: string; readonly message: string; readonly label?: string } {
  const { t, formatClockTime } = formatters;
  const [first, last] = [departures.at(0), departures.at(-1)].map(
    (departure) => departure && formatClockTime(departure.departureTime),
  );
  if (!first) return { message: t('lines.noDeparturesToday') };

  const headway = calculateHeadway(departures, now);
  const texts = headway ? describeHeadway(formatters, headway) : undefined;
  return {
    suffix: texts && `· ${texts.title} ${texts.value}`,
    message: t('lines.hours', { first, last }),
    label: [t('timetable.title'), t('lines.spokenHours', { first, last }), texts?.spoken]
      .filter(Boolean)
      .join('. '),
  };
}

/** The hours and headway at the direction's first stop. It opens that stop's timetable. */
export function LineHours({
  line,
  direction: { directionId },
  firstStop,
}: LineHoursProps): ReactNode {
  const formatters = useFormatters();
  const router = useRouter();
  const now = useNow(60_000);
  const isOnDirection = (departure: Departure): boolean =>
    departure.lineId === line.id && departure.directionId === directionId;
  const date = useCurrentServiceDate(firstStop, now, isOnDirection);
  const timetable = useApiQuery((transitApi) =>
    getStopTimetableQuery(transitApi, firstStop, date),
  ).data;

  return (
    <Banner
      tone="neutral"
      icon={CalendarClock}
      title={formatters.t('timetable.title')}
      {...(timetable?.isPublished &&
        describeDay(formatters, timetable.departures.filter(isOnDirection), now))}
      onPress={() =>
        router.navigate(getTimetableHref(firstStop, { lineId: line.id, direction: directionId }))
      }
    />
  );
}
