import Moon from 'lucide-react-native/icons/moon';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { useFormatters } from '@/core/i18n/use-formatters';

interface EmptyListProps {
  /** True if the "Open now" filter hides every point; false if the city has none. */
  readonly isFiltered: boolean;
  readonly onShowAll: () => void;
  readonly onRefresh: () => void;
}

export function EmptyList({ isFiltered, onShowAll, onRefresh }: EmptyListProps): ReactNode {
  const { t } = useFormatters();
  return isFiltered ? (
    <EmptyState
      isCompact
      icon={Moon}
      title={t('recharge.noneOpen.title')}
      message={t('recharge.noneOpen.message')}
      action={{ title: t('recharge.noneOpen.action'), onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      isCompact
      icon={Wallet}
      title={t('recharge.empty.title')}
      message={t('recharge.empty.message')}
      action={{ title: t('common.refresh'), onPress: onRefresh }}
    />
  );
}
