import { fromWallClock } from '@ochava/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { Chip } from '@/core/components/chip';
import { IconButton } from '@/core/components/icon-button';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { addDaysToDate } from '../domain/service-day';
import { CalendarDialog } from './_calendar-dialog';

const LISTED_DAY_COUNT = 7;

interface DateSelectorProps {
  readonly date: string;
  /** The service day that is running, which is the first chip. */
  readonly currentDate: string;
  readonly now: Date;
  readonly onSelect: (date: string) => void;
}

/** Chips for the coming week, and a calendar for any other date. All dates are `YYYY-MM-DD`. */
export function DateSelector({ date, currentDate, now, onSelect }: DateSelectorProps): ReactNode {
  const { t, formatDay } = useFormatters();
  const { timeZone } = useCity();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const weekDates = Array.from({ length: LISTED_DAY_COUNT }, (_, index) =>
    addDaysToDate(currentDate, index),
  );
  const dates = weekDates.includes(date) ? weekDates : [date, ...weekDates];

  return (
    <View style={styles.row}>
      <ScrollView
        key={dates[0]}
        horizontal
        role="radiogroup"
        aria-label={t('timetable.date')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {dates.map((chipDate) => (
          <Chip
            key={chipDate}
            role="radio"
            title={formatDay(fromWallClock(new Date(`${chipDate}T12:00:00Z`), timeZone), now)}
            isSelected={chipDate === date}
            onPress={() => onSelect(chipDate)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon={Calendar}
        label={t('timetable.chooseDate')}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarDialog date={date} onSelect={onSelect} onClose={() => setIsCalendarOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  chips: { gap: SPACING.sm, paddingVertical: 2 },
});
