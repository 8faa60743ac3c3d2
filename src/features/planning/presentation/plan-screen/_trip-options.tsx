import type { PlanMode } from '@ochava/contract';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { Chip } from '@/core/components/chip';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import type { TripDraft } from '../../domain/trip-draft';
import { TimeDialog } from './_time-dialog';

const ALL_PLAN_MODES = ['bus', 'bike'] as const;
const MODE_ICONS = { bus: BusFront, bike: Bike };

interface TripOptionsProps {
  readonly draft: TripDraft;
  readonly modes: PlanMode[];
  readonly onChange: (change: Partial<TripDraft>) => void;
}

export function TripOptions({ draft: { time }, modes, onChange }: TripOptionsProps): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const now = useNow(60_000);
  const hasOtherVehicles = useApiQuery(getLinesQuery).data?.some(
    ({ vehicleType }) => vehicleType !== 'bus',
  );
  const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false);
  const timeTitle =
    time.kind === 'now'
      ? t('planning.time.now')
      : t(`planning.time.${time.kind}`, { time: formatTimestamp(time.instant, now) });

  function toggleMode(mode: PlanMode): void {
    onChange({
      linkedModes: modes.includes(mode)
        ? modes.filter((other) => other !== mode)
        : [...modes, mode],
    });
  }

  return (
    <View style={styles.chips}>
      <Chip
        icon={Clock}
        title={timeTitle}
        hint={t('planning.time.hint')}
        onPress={() => setIsTimeDialogOpen(true)}
      />
      {ALL_PLAN_MODES.map((mode) => (
        <Chip
          key={mode}
          icon={MODE_ICONS[mode]}
          title={t(`planning.modes.${mode === 'bus' && hasOtherVehicles ? 'transit' : mode}`)}
          isSelected={modes.includes(mode)}
          onPress={() => toggleMode(mode)}
        />
      ))}
      {isTimeDialogOpen && (
        <TimeDialog
          time={time}
          onClose={() => setIsTimeDialogOpen(false)}
          onSubmit={(chosenTime) => {
            onChange({ time: chosenTime });
            setIsTimeDialogOpen(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
