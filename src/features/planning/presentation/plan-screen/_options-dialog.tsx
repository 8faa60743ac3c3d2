import { type PlanMode, walkSpeedSchema } from '@ochava/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Chip } from '@/core/components/chip';
import { Dialog } from '@/core/components/dialog';
import { DividedRows } from '@/core/components/divider';
import { SectionHeading } from '@/core/components/section-heading';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SwitchRow } from '@/core/components/switch-row';
import { DEFAULT_TRIP_OPTIONS } from '@/core/settings/trip-options';
import { SPACING } from '@/core/theme/tokens';

import { getModeKey, PLAN_MODES } from '../../data/trip-option-messages';
import type { TripForm } from './use-trip-form';

const MODE_ICONS = { bus: BusFront, bike: Bike, ownBike: Bike };

interface OptionsDialogProps {
  readonly form: TripForm;
  readonly hasOtherVehicles: boolean;
  readonly onClose: () => void;
}

/** Each change is stored at once. */
export function OptionsDialog({ form, hasOtherVehicles, onClose }: OptionsDialogProps): ReactNode {
  const { t } = useTranslation();
  const { options, saveOptions } = form;

  function toggleMode(toggledMode: PlanMode): void {
    saveOptions({
      modes: PLAN_MODES.filter((mode) => options.modes.includes(mode) !== (mode === toggledMode)),
    });
  }

  const buttons = (
    <View style={styles.row}>
      <Button
        variant="secondary"
        title={t('planning.options.reset')}
        onPress={() => saveOptions(DEFAULT_TRIP_OPTIONS)}
        style={styles.button}
      />
      <Button title={t('planning.options.done')} onPress={onClose} style={styles.button} />
    </View>
  );

  return (
    <Dialog title={t('planning.options.dialogTitle')} onClose={onClose} footer={buttons}>
      <SectionHeading title={t('planning.options.modes')} />
      <View style={styles.row}>
        {PLAN_MODES.map((mode) => (
          <Chip
            key={mode}
            icon={MODE_ICONS[mode]}
            title={t(`planning.modes.${getModeKey(mode, hasOtherVehicles)}`)}
            isSelected={options.modes.includes(mode)}
            onPress={() => toggleMode(mode)}
          />
        ))}
      </View>
      <SectionHeading title={t('planning.options.walkSpeed')} />
      <SegmentedControl
        label={t('planning.options.walkSpeed')}
        options={walkSpeedSchema.options.map((value) => ({
          value,
          title: t(`planning.options.walkSpeeds.${value}`),
        }))}
        value={options.walkSpeed}
        onChange={(walkSpeed) => saveOptions({ walkSpeed })}
      />
      <View>
        <DividedRows>
          <SwitchRow
            icon={Accessibility}
            title={t('planning.options.stepFree')}
            subtitle={t('planning.options.stepFreeDetail')}
            value={options.stepFree}
            onChange={(stepFree) => saveOptions({ stepFree })}
          />
          <SwitchRow
            icon={Footprints}
            title={t('planning.options.lessWalking')}
            subtitle={t('planning.options.lessWalkingDetail')}
            value={options.lessWalking}
            onChange={(lessWalking) => saveOptions({ lessWalking })}
          />
        </DividedRows>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('planning.options.scope')}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
