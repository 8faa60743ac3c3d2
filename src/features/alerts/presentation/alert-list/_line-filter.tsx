import type { Line } from '@ochava/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/core/components/chip';
import { SPACING } from '@/core/theme/tokens';

interface LineFilterProps {
  readonly lines: readonly Line[];
  readonly selectedLineId: string | undefined;
  readonly onSelect: (lineId: string | undefined) => void;
}

export function LineFilter({ lines, selectedLineId, onSelect }: LineFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('alerts.filterLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        title={t('alerts.allLines')}
        isSelected={selectedLineId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {lines.map(({ id, shortName }) => (
        <Chip
          key={id}
          role="radio"
          title={shortName}
          label={t('transit.line', { line: shortName })}
          isSelected={id === selectedLineId}
          onPress={() => onSelect(id)}
          style={styles.lineChip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  lineChip: { minWidth: 56, justifyContent: 'center' },
});
