import type { Stop } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { EmptyState } from '@/core/components/empty-state';
import { LineStarButton } from '@/core/components/line-star-button';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';
import { useIsLargeText } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';
import { useStarredLines } from '@/features/arrivals/data/use-starred-lines';

import {
  getStopTimetableQuery,
  useCancelledTripIds,
  useCurrentServiceDate,
} from '../data/timetable-queries';
import { groupDepartures, type LineDepartures } from '../domain/service-day';
import { DateSelector } from './_date-selector';
import { DaySummary } from './_day-summary';
import { HourList } from './_hour-list';
import { LineSelector } from './_line-selector';

interface LineSelection {
  readonly lineId?: string;
  readonly headsign?: string;
  readonly direction?: string;
}

/** Selects the destination, or on a day without it another one in the same direction. */
function findSelectedGroup(
  groups: readonly LineDepartures[],
  { lineId, headsign, direction }: LineSelection,
): LineDepartures | undefined {
  const lineGroups = groups.filter(({ line }) => line.id === lineId);
  return (
    lineGroups.find((group) => group.headsign === headsign) ??
    lineGroups.find(
      ({ directionId }) => direction === undefined || String(directionId) === direction,
    )
  );
}

/** The route parameters `lineId`, `headsign` and `direction` preselect the line. */
export function StopTimetable({ stop }: { readonly stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const now = useNow(15_000);
  const [selection, setSelection] = useState<LineSelection>(useLocalSearchParams());
  const [selectedDate, setSelectedDate] = useState<string>();
  const currentDate = useCurrentServiceDate(
    stop,
    now,
    ({ lineId }) => !selection.lineId || lineId === selection.lineId,
  );
  const date = selectedDate ?? currentDate;
  const isCurrentDay = date === currentDate;
  const cancelledTripIds = useCancelledTripIds(stop, isCurrentDay ? date : null);
  const query = useApiQuery((transitApi) => getStopTimetableQuery(transitApi, stop, date));
  const timetable = query.data;
  const groups = useMemo(() => (timetable ? groupDepartures(timetable) : []), [timetable]);
  const { isLineStarred, toggleLineStar } = useStarredLines();

  const group = selection.lineId
    ? findSelectedGroup(groups, selection)
    : (groups.find(({ line }) => isLineStarred(line)) ?? groups[0]);
  const lineId = selection.lineId ?? group?.line.id;
  const cityLine = useApiQuery(getLinesQuery).data?.find(({ id }) => id === lineId);
  const selectedLine = group?.line ?? cityLine;

  function selectGroup({ line, headsign, directionId }: LineDepartures): void {
    setSelection({ lineId: line.id, headsign, direction: String(directionId) });
  }

  function selectDate(nextDate: string): void {
    if (group && !selection.lineId) selectGroup(group);
    setSelectedDate(nextDate);
  }

  const emptyKey = timetable?.isPublished ? 'noService' : 'unpublished';
  const header = (
    <View style={styles.header}>
      <LineSelector
        stop={stop}
        line={selectedLine}
        headsign={group?.headsign ?? selection.headsign}
        groups={groups}
        onSelect={selectGroup}
      />
      <DateSelector date={date} currentDate={currentDate} now={now} onSelect={selectDate} />
      {group && <DaySummary stop={stop} group={group} now={now} />}
      {group && <ConnectionBanner query={query} />}
    </View>
  );

  return (
    <Screen
      // With large text, the header scrolls out of view, so the title names the line.
      title={
        isLargeText && selectedLine
          ? t('timetable.lineTitle', { line: selectedLine.shortName })
          : t('timetable.title')
      }
      isScrollable={false}
      actions={
        cityLine && (
          <LineStarButton
            line={cityLine}
            isStarred={isLineStarred(cityLine)}
            onPress={() => toggleLineStar(cityLine)}
          />
        )
      }
    >
      <HourList
        header={header}
        departures={group?.departures ?? []}
        serviceDate={date}
        isCurrentDay={isCurrentDay}
        cancelledTripIds={cancelledTripIds}
        now={now}
      >
        <QueryContent isCompact query={query}>
          {() => (
            <EmptyState
              isCompact
              icon={CalendarOff}
              tone="neutral"
              title={t(`timetable.${emptyKey}Title`)}
              message={t(`timetable.${emptyKey}Message`)}
            />
          )}
        </QueryContent>
      </HourList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
