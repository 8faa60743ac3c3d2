import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { Chip } from '@/core/components/chip';
import { useFormatters } from '@/core/i18n/use-formatters';
import { DEFAULT_TRIP_OPTIONS } from '@/core/settings/trip-options';
import { SPACING } from '@/core/theme/tokens';

import {
  formatChosenTime,
  formatModes,
  formatWalkingOptions,
} from '../../data/trip-option-messages';
import { OptionsDialog } from './_options-dialog';
import { TimeDialog } from './_time-dialog';
import type { TripForm } from './use-trip-form';

/** A button that has the colours of a selected chip. */
const HIGHLIGHT_PROPS = { isSelected: true, role: 'button', 'aria-checked': undefined } as const;

/** Shows the time and the options of the trip, and opens their dialogs. */
export function TripChips({ form }: { readonly form: TripForm }): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const now = useNow(60_000);
  const lines = useApiQuery(getLinesQuery).data ?? [];
  const hasOtherVehicles = lines.some(({ vehicleType }) => vehicleType !== 'bus');
  const [openDialog, setOpenDialog] = useState<'time' | 'options' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const { time } = form.draft;
  const timeText = formatChosenTime(formatters, time, now);
  const modesText = formatModes(t, form.options.modes, hasOtherVehicles);
  const hasDefaultModes =
    modesText === formatModes(t, DEFAULT_TRIP_OPTIONS.modes, hasOtherVehicles);
  const walkingText = formatWalkingOptions(t, form.options);

  return (
    <View style={styles.chips}>
      <Chip
        {...(timeText !== null && HIGHLIGHT_PROPS)}
        icon={Clock}
        title={timeText ?? t('planning.time.nowChip')}
        label={timeText ?? t('planning.time.now')}
        hint={t('planning.time.hint')}
        onPress={() => setOpenDialog('time')}
      />
      <Chip
        {...(!hasDefaultModes && HIGHLIGHT_PROPS)}
        title={modesText}
        hint={t('planning.options.modesHint')}
        onPress={() => setOpenDialog('options')}
      />
      <Chip
        {...(walkingText !== '' && HIGHLIGHT_PROPS)}
        icon={SlidersHorizontal}
        title={walkingText || t('planning.options.title')}
        label={[t('planning.options.title'), walkingText].filter(Boolean).join(': ')}
        hint={t('planning.options.hint')}
        onPress={() => setOpenDialog('options')}
      />
      {openDialog === 'time' && (
        <TimeDialog
          time={time}
          onClose={closeDialog}
          onSubmit={(chosenTime) => {
            form.updateDraft({ time: chosenTime });
            closeDialog();
          }}
        />
      )}
      {openDialog === 'options' && (
        <OptionsDialog form={form} hasOtherVehicles={hasOtherVehicles} onClose={closeDialog} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
