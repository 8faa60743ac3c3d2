import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/core/components/chip';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

interface ListHeaderProps {
  readonly pointCount: number;
  readonly openCount: number;
  readonly isOpenOnly: boolean;
  readonly onOpenOnlyChange: (isOpenOnly: boolean) => void;
  readonly searchChip: ReactNode;
}

export function ListHeader({
  pointCount,
  openCount,
  isOpenOnly,
  onOpenOnlyChange,
  searchChip,
}: ListHeaderProps): ReactNode {
  const { t } = useFormatters();
  const isLargeText = useIsLargeText();
  if (pointCount === 0) return <SheetHeader title={t('recharge.title')} />;
  return (
    <SheetHeader
      title={t('recharge.title')}
      subtitle={isLargeText ? undefined : t('recharge.summary', { count: pointCount, openCount })}
    >
      <View style={styles.chips}>
        <Chip
          icon={Clock}
          title={t('recharge.openNow')}
          isSelected={isOpenOnly}
          onPress={() => onOpenOnlyChange(!isOpenOnly)}
        />
        {searchChip}
      </View>
    </SheetHeader>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
