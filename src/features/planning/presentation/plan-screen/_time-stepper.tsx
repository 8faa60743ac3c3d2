import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { SPACING } from '@/core/theme/tokens';

export const STEP_MINUTES = { day: 1440, hour: 60, minute: 5 };

interface TimeStepperProps {
  readonly unit: keyof typeof STEP_MINUTES;
  readonly text: string | undefined;
  readonly onStep: (minutes: number) => void;
}

export function TimeStepper({ unit, text, onStep }: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, unit === 'day' && styles.dayStepper]}>
      <IconButton
        icon={ChevronUp}
        variant="muted"
        label={t(`planning.time.later.${unit}`)}
        onPress={() => onStep(STEP_MINUTES[unit])}
      />
      <AppText aria-hidden variant="minutes" align="center">
        {text}
      </AppText>
      <IconButton
        icon={ChevronDown}
        variant="muted"
        label={t(`planning.time.earlier.${unit}`)}
        onPress={() => onStep(-STEP_MINUTES[unit])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', gap: SPACING.md },
  dayStepper: { minWidth: 136 },
});
