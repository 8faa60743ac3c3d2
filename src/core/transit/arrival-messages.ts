import type { StopClosure } from '@ochava/contract';

import type { Formatters } from '../i18n/formatters';
import { capitalizeText } from '../i18n/time-formatters';
import type { RunningDisplay } from './arrival-display';
import type { ArrivalGroup } from './arrival-groups';

/** Returns the spoken time of an arrival, as in "in 3 minutes". */
export function describeArrivalTime(
  { t, formatSpokenDuration, formatClockTime }: Formatters,
  display: RunningDisplay,
): string {
  switch (display.kind) {
    case 'arriving':
      return t('transit.spoken.arriving');
    case 'countdown':
      return t('transit.spoken.countdown', { duration: formatSpokenDuration(display.minutes) });
    case 'clockTime':
      return t('transit.spoken.clockTime', { time: formatClockTime(display.time) });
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
  const { code, name, distanceM } = replacement;
  return t(code === null ? 'transit.useTemporaryStop' : 'transit.useStop', {
    code,
    name,
    distance: formatDistance(distanceM),
  });
}

function listSpokenSentences(formatters: Formatters, group: ArrivalGroup): (string | null)[] {
  const { t, formatClockTime, formatList, formatSpokenDistance } = formatters;
  const {
    line,
    headsign,
    running,
    missing,
    closure,
    alerts: [alert],
  } = group;
  const lineText = t('transit.lineToHeadsign', { line: line.shortName, headsign });
  const alertSentence = alert ? t(`transit.spoken.alertKinds.${alert.kind}`) : null;
  if (closure) {
    return [
      `${lineText} ${t('transit.spoken.skipped')}`,
      alertSentence,
      describeReplacementStop(formatters, closure, formatSpokenDistance),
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
