import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/core/components/chip';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';

interface ListHeaderProps {
  readonly pointCount: number;
  readonly openCount: number;
  readonly isOpenOnly: boolean;
  readonly onOpenOnlyChange: (isOpenOnly: boolean) => void;
}

export function ListHeader({
  pointCount,
  openCount,
  isOpenOnly,
  onOpenOnlyChange,
}: ListHeaderProps): ReactNode {
  const { t } = useFormatters();
  const isLargeText = useIsLargeText();
  if (pointCount === 0) return <SheetHeader title={t('recharge.title')} />;
  return (
    <SheetHeader
      title={t('recharge.title')}
      subtitle={isLargeText ? undefined : t('recharge.summary', { count: pointCount, openCount })}
    >
      <Chip
        icon={Clock}
        title={t('recharge.openNow')}
        isSelected={isOpenOnly}
        onPress={() => onOpenOnlyChange(!isOpenOnly)}
        style={styles.chip}
      />
    </SheetHeader>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
