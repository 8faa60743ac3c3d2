import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { useTheme } from '@/core/theme/theme';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/core/theme/tokens';

/** Seven columns leave no room for larger digits. */
const MAX_FONT_SCALE = 1.5;

interface CalendarDialogProps {
  readonly date: string;
  readonly onSelect: (date: string) => void;
  readonly onClose: () => void;
}

export function CalendarDialog({ date, onSelect, onClose }: CalendarDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(date)));
  const weekdays = t('units.weekdays', { returnObjects: true });
  const monthName = t('units.months', { returnObjects: true })[month.getMonth()] ?? '';

  function renderDay(day: Date): ReactNode {
    const dayDate = formatISO(day, { representation: 'date' });
    const isSelected = dayDate === date;
    return (
      <Touchable
        key={dayDate}
        role="radio"
        aria-checked={isSelected}
        label={`${weekdays[day.getDay()]}, ${t('units.monthAndDay', { month: monthName, day: day.getDate() })}`}
        onPress={() => {
          onSelect(dayDate);
          onClose();
        }}
        style={[styles.column, styles.day, isSelected && { backgroundColor: colors.primary }]}
      >
        <AppText color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Dialog title={t('timetable.chooseDate')} onClose={onClose}>
      <View style={styles.monthRow}>
        <IconButton
          icon={ChevronLeft}
          variant="muted"
          label={t('timetable.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="headline" align="center" aria-live="polite" style={styles.monthTitle}>
          {`${capitalizeText(monthName)} ${month.getFullYear()}`}
        </AppText>
        <IconButton
          icon={ChevronRight}
          variant="muted"
          label={t('timetable.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {capitalizeText(weekday).slice(0, 2)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('timetable.date')} style={styles.grid}>
        {weekdays.slice(0, month.getDay()).map((weekday) => (
          <View key={weekday} style={styles.column} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  monthTitle: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.lg },
  column: { width: '14.28%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADII.round,
  },
});
