import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/core/components/back-button';
import { IconButton } from '@/core/components/icon-button';
import { VoiceButton } from '@/core/components/voice-button';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import type { GuidanceState } from '../domain/guidance-state';
import { TripStepsDialog } from './_trip-steps-dialog';

export function MapButtons({
  state,
  onRecenter,
}: {
  readonly state: GuidanceState;
  readonly onRecenter: (() => void) | null;
}): ReactNode {
  const { t } = useFormatters();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <BackButton />
      <IconButton
        icon={ListOrdered}
        label={t('guidance.steps.title')}
        hint={t('guidance.steps.hint')}
        onPress={() => setAreStepsOpen(true)}
      />
      <VoiceButton />
      {onRecenter && (
        <IconButton
          icon={LocateFixed}
          label={t('common.map.showMyLocation')}
          onPress={onRecenter}
        />
      )}
      {areStepsOpen && <TripStepsDialog state={state} onClose={() => setAreStepsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
