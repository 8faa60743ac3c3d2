import { fromWallClock, toWallClock } from '@ochava/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { useNow } from '@/core/api/use-now';
import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import type { TripTime } from '@/core/transit/trip-request';
import { STEP_MINUTES, TimeStepper } from './_time-stepper';

const TIME_KINDS = ['departAt', 'arriveBy'] as const;

interface TimeDialogProps {
  readonly time: TripTime;
  readonly onSubmit: (time: TripTime) => void;
  readonly onClose: () => void;
}

export function TimeDialog({ time, onSubmit, onClose }: TimeDialogProps): ReactNode {
  const { t, formatDay, formatClockTime, formatDayAndTime, formatTimestamp } = useFormatters();
  const { screenReader } = useAppCore();
  const { timeZone } = useCity();
  const now = useNow();
  const [kind, setKind] = useState(time.kind === 'now' ? 'departAt' : time.kind);
  const [instant, setInstant] = useState(
    time.kind === 'now'
      ? roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'ceil' })
      : new Date(time.instant),
  );
  const [hourText, minuteText] = formatClockTime(instant).split(':');

  function stepInstant(minutes: number): void {
    // A day step keeps the clock time across a change to or from daylight saving time.
    const isDayStep = Math.abs(minutes) === STEP_MINUTES.day;
    const nextInstant = isDayStep
      ? fromWallClock(addMinutes(toWallClock(instant, timeZone), minutes), timeZone)
      : addMinutes(instant, minutes);
    setInstant(nextInstant);
    screenReader.announceText(formatDayAndTime(nextInstant, now));
  }

  return (
    <Dialog title={t('planning.time.title')} onClose={onClose}>
      <SegmentedControl
        label={t('planning.time.title')}
        options={TIME_KINDS.map((value) => ({ value, title: t(`planning.time.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <View style={styles.steppers}>
        <TimeStepper unit="day" text={formatDay(instant, now)} onStep={stepInstant} />
        <View style={styles.clock}>
          <TimeStepper unit="hour" text={hourText} onStep={stepInstant} />
          <AppText aria-hidden variant="minutes">
            :
          </AppText>
          <TimeStepper unit="minute" text={minuteText} onStep={stepInstant} />
        </View>
      </View>
      <Button
        title={t(`planning.time.${kind}`, { time: formatTimestamp(instant, now) })}
        onPress={() => onSubmit({ kind, instant: instant.toISOString() })}
      />
      <Button
        variant="secondary"
        title={t('planning.time.now')}
        onPress={() => onSubmit({ kind: 'now' })}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  clock: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
