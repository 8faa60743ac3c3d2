import { fromWallClock, toWallClock } from '@ochava/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { useNow } from '@/core/api/use-now';
import { Button } from '@/core/components/button';
import { Chip } from '@/core/components/chip';
import { Dialog } from '@/core/components/dialog';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';
import type { TripTime } from '@/core/transit/trip-request';

import { NumberGrid } from './_number-grid';

const TIME_KINDS = ['departAt', 'arriveBy'] as const;
const MINUTE_STEP = 5;
const STEP_MS = MINUTE_STEP * 60_000;
const DAY_OFFSETS = Array.from({ length: 14 }, (_, offset) => offset);
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => index * MINUTE_STEP);

interface ClockFields {
  /** Days since 1970-01-01, in the city's time zone. */
  readonly day: number;
  readonly hour: number;
  readonly minute: number;
}

function toClockFields(instant: Date, timeZone: string): ClockFields {
  const wallClock = toWallClock(instant, timeZone);
  return {
    day: Math.floor(wallClock.getTime() / millisecondsInDay),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** Returns the first multiple of `MINUTE_STEP` that is later than `instant`. */
function getNextStep(instant: Date): Date {
  return new Date((Math.floor(instant.getTime() / STEP_MS) + 1) * STEP_MS);
}

interface TimeDialogProps {
  readonly time: TripTime;
  readonly onSubmit: (time: TripTime) => void;
  readonly onClose: () => void;
}

/** Chooses a day, an hour and a minute with one press each. No time in the past can be chosen. */
export function TimeDialog({ time, onSubmit, onClose }: TimeDialogProps): ReactNode {
  const { t, formatDay, formatClockTime, formatTimestamp } = useFormatters();
  const { timeZone } = useCity();
  const now = useNow();
  const [kind, setKind] = useState(time.kind === 'now' ? 'departAt' : time.kind);
  const [chosenInstant, setChosenInstant] = useState(
    time.kind === 'now' ? now : new Date(time.instant),
  );
  // An hour means its minute 0 until the rider chooses a minute.
  const [chosenMinute, setChosenMinute] = useState(0);

  const earliestInstant = getNextStep(now);
  const instant = max([chosenInstant, earliestInstant]);
  const fields = toClockFields(instant, timeZone);
  const firstDay = toClockFields(earliestInstant, timeZone).day;

  function getInstantWith(change: Partial<ClockFields>): Date {
    const { day, hour, minute } = { ...fields, ...change };
    return fromWallClock(new Date(Date.UTC(1970, 0, 1 + day, hour, minute)), timeZone);
  }

  const buttons = (
    <>
      <Button
        title={t(`planning.time.${kind}`, { time: formatTimestamp(instant, now) })}
        onPress={() => onSubmit({ kind, instant: instant.toISOString() })}
      />
      {time.kind !== 'now' && (
        <Button
          size="small"
          variant="secondary"
          title={t('planning.time.now')}
          onPress={() => onSubmit({ kind: 'now' })}
        />
      )}
    </>
  );

  return (
    <Dialog title={t('planning.time.title')} onClose={onClose} footer={buttons}>
      <SegmentedControl
        label={t('planning.time.title')}
        options={TIME_KINDS.map((value) => ({ value, title: t(`planning.time.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('planning.time.day')} style={styles.days}>
          {DAY_OFFSETS.map((offset) => {
            const day = firstDay + offset;
            return (
              <Chip
                key={day}
                role="radio"
                title={formatDay(getInstantWith({ day }), now)}
                isSelected={day === fields.day}
                onPress={() => setChosenInstant(getInstantWith({ day }))}
              />
            );
          })}
        </View>
      </ScrollView>
      <NumberGrid
        title={t('planning.time.hour')}
        cells={HOURS.map((hour) => ({
          text: String(hour),
          label: t('planning.time.hourLabel', { hour }),
          isSelected: hour === fields.hour,
          isDisabled: getInstantWith({ hour, minute: 60 - MINUTE_STEP }) < earliestInstant,
          onPress: () => setChosenInstant(getInstantWith({ hour, minute: chosenMinute })),
        }))}
      />
      <NumberGrid
        title={t('planning.time.minute')}
        cells={MINUTES.map((minute) => ({
          text: `:${String(minute).padStart(2, '0')}`,
          label: formatClockTime(getInstantWith({ minute })),
          isSelected: minute === fields.minute,
          isDisabled: getInstantWith({ minute }) < earliestInstant,
          onPress: () => {
            setChosenMinute(minute);
            setChosenInstant(getInstantWith({ minute }));
          },
        }))}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACING.sm },
});
