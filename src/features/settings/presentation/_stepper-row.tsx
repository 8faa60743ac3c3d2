import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

interface StepperRowProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly subtitle?: string;
  /** The selectable values, in ascending order. */
  readonly options: readonly number[];
  readonly value: number;
  readonly formatValue: (value: number) => string;
  readonly formatSpokenValue?: (value: number) => string;
  readonly decrementLabel: string;
  readonly incrementLabel: string;
  readonly onChange: (value: number) => void;
}

export function StepperRow({
  options,
  value,
  formatValue,
  formatSpokenValue = formatValue,
  decrementLabel,
  incrementLabel,
  onChange,
  ...rowProps
}: StepperRowProps): ReactNode {
  const { colors } = useTheme();
  const { screenReader } = useAppCore();
  const lowerValue = options.findLast((option) => option < value);
  const higherValue = options.find((option) => option > value);

  function selectValue(nextValue = value): void {
    onChange(nextValue);
    screenReader.announceText(formatSpokenValue(nextValue));
  }

  return (
    <View>
      <ListRow
        {...rowProps}
        label={`${rowProps.title}, ${formatSpokenValue(value)}`}
        trailing={
          <AppText variant="headline" weight="bold" color="primary">
            {formatValue(value)}
          </AppText>
        }
      />
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          variant="muted"
          label={decrementLabel}
          disabled={lowerValue === undefined}
          onPress={() => selectValue(lowerValue)}
        />
        <View aria-hidden style={styles.scale}>
          {options.map((option) => (
            <View
              key={option}
              style={[
                styles.segment,
                { backgroundColor: option <= value ? colors.primary : colors.divider },
              ]}
            />
          ))}
        </View>
        <IconButton
          icon={Plus}
          variant="muted"
          label={incrementLabel}
          disabled={higherValue === undefined}
          onPress={() => selectValue(higherValue)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  scale: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: SPACING.sm, borderRadius: RADII.round },
});
