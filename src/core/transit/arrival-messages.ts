import type { StopClosure } from '@ochava/contract';

import type { Formatters } from '../i18n/formatters';
import { capitalizeText } from '../i18n/time-formatters';
import type { RunningDisplay } from './arrival-display';
import type { ArrivalGroup } from './arrival-groups';
import { formatLineToHeadsign, listArrivalFacts } from './boarding-messages';
import { describeAddedTrip, describePlatformChange } from './service-change-messages';
import { getReplacementSignCode } from './stop-messages';

/** Returns the day of a clock time, as in "Tomorrow", or null if it is today or a countdown. */
export function formatArrivalDay(
  { formatDay }: Formatters,
  display: RunningDisplay,
): string | null {
  if (display.kind !== 'clockTime') return null;
  const day = formatDay(display.time, display.now);
  return day === formatDay(display.now, display.now) ? null : day;
}

/** Returns "then 14, 26 min" or "then 21:01". It omits the times that would need another unit or day. */
export function formatFollowingTimes(
  formatters: Formatters,
  { running }: ArrivalGroup,
): string | null {
  const { t, formatClockTime, formatTimestamp } = formatters;
  const later = running.slice(1).map(({ display }) => display);
  const [first] = later;
  if (!first) return null;
  if (first.kind !== 'clockTime') {
    const minutes = later.flatMap((display) => {
      if (display.kind === 'clockTime') return [];
      return display.kind === 'countdown' ? display.minutes : 0;
    });
    return t('transit.followingTimes', {
      times: `${minutes.join(', ')} ${t('units.minuteSymbol')}`,
    });
  }
  const isSameDay =
    running[0] &&
    formatArrivalDay(formatters, running[0].display) === formatArrivalDay(formatters, first);
  return t('transit.followingTimes', {
    times: isSameDay ? formatClockTime(first.time) : formatTimestamp(first.time, first.now),
  });
}

/** Returns the end of a group's closure, as in "Reopens 10:15". */
export function describeReopening(
  { t, formatTimestamp }: Formatters,
  { reopensAt, now }: ArrivalGroup,
): string | null {
  return reopensAt && t('transit.reopens', { time: formatTimestamp(reopensAt, now) });
}

/** Returns the spoken time of an arrival, as in "in 3 minutes". */
export function describeArrivalTime(formatters: Formatters, display: RunningDisplay): string {
  const { t, formatSpokenDuration, formatClockTime } = formatters;
  switch (display.kind) {
    case 'arriving':
      return t('transit.spoken.arriving');
    case 'countdown':
      return t('transit.spoken.countdown', { duration: formatSpokenDuration(display.minutes) });
    case 'clockTime':
      return [
        formatArrivalDay(formatters, display)?.toLowerCase(),
        t('transit.spoken.clockTime', { time: formatClockTime(display.time) }),
      ]
        .filter(Boolean)
        .join(' ');
  }
}

/**
 * Returns a phrase such as "use stop 4498, 180 m away", or null if the closure has no replacement
 * stop.
 */
export function describeReplacementStop(
  { t }: Formatters,
  { replacement }: StopClosure,
  formatDistance: (distanceM: number) => string,
): string | null {
  if (!replacement) return null;
  const { name, distanceM } = replacement;
  const code = getReplacementSignCode(replacement);
  return t(code === null ? 'transit.useTemporaryStop' : 'transit.useStop', {
    code,
    name,
    distance: formatDistance(distanceM),
  });
}

function listSpokenSentences(
  formatters: Formatters,
  group: ArrivalGroup,
): (string | null | undefined)[] {
  const { t, formatClockTime, formatList, formatSpokenDistance } = formatters;
  const {
    line,
    headsign,
    running,
    missing,
    closure,
    cutSection,
    alerts: [alert],
  } = group;
  const lineText = formatLineToHeadsign(t, line, headsign);
  if (group.isExpired) return [lineText, t('arrivals.cacheExpiredTitle')];

  const alertSentence = cutSection
    ? t('transit.spoken.cutSection', cutSection)
    : alert && t(`transit.spoken.alertKinds.${alert.kind}`);
  if (closure) {
    return [
      `${lineText} ${t('transit.spoken.skipped')}`,
      alertSentence,
      describeReplacementStop(formatters, closure, formatSpokenDistance),
      describeReopening(formatters, group),
      running[0] &&
        t('transit.spoken.nextVehicle', {
          vehicle: t(`transit.vehicles.${line.vehicleType}`),
          time: describeArrivalTime(formatters, running[0].display),
        }),
    ];
  }

  const [next, ...later] = running.map(({ display }) => display);
  const nextTexts = next
    ? [
        describeArrivalTime(formatters, next),
        t(next.isRealtime ? 'transit.spoken.realtime' : 'transit.spoken.scheduled'),
      ]
    : [];
  const times = formatList(later.map((display) => describeArrivalTime(formatters, display)));
  return [
    [lineText, ...nextTexts].join(', '),
    ...listArrivalFacts(t, running[0]?.arrival).map(({ text }) => text),
    describeAddedTrip(formatters, group),
    describePlatformChange(formatters, group),
    times && t('transit.spoken.followingTimes', { times }),
    missing &&
      t(missing.kind === 'cancelled' ? 'transit.spoken.cancelled' : 'transit.spoken.skippedOnce', {
        time: formatClockTime(missing.scheduledTime),
        vehicle: t(`transit.vehicles.${line.vehicleType}`),
      }),
    alertSentence,
  ];
}

/**
 * Returns the spoken text of a row, as in "Line 120 to South Terminal, in 3 minutes, realtime. Then
 * in 14 minutes."
 */
export function describeArrivalGroup(formatters: Formatters, group: ArrivalGroup): string {
  return listSpokenSentences(formatters, group)
    .flatMap((sentence) => (sentence ? `${capitalizeText(sentence)}.` : []))
    .join(' ');
}

/** Returns the spoken text of compact rows, which have only each group's next vehicle. */
export function describeNextArrivals(
  formatters: Formatters,
  groups: readonly ArrivalGroup[],
): string {
  return groups
    .map((group) =>
      describeArrivalGroup(formatters, { ...group, running: group.running.slice(0, 1) }),
    )
    .join(' ');
}
