import type { Line } from '@ochava/contract';
import { searchLines } from '@ochava/engine/search/line-search.ts';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveAlerts } from '@/core/api/use-active-alerts';
import { EmptyState } from '@/core/components/empty-state';
import { ListGroupCell } from '@/core/components/list-group';
import { useDisplayMetrics } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';
import { useStarredLines } from '@/features/arrivals/data/use-starred-lines';

import { LineRow } from './_line-row';

interface LineResultsProps {
  readonly lines: readonly Line[];
  readonly searchText: string;
  readonly onClearSearch: () => void;
}

export function LineResults({ lines, searchText, onClearSearch }: LineResultsProps): ReactNode {
  const { t } = useTranslation();
  const { insets } = useDisplayMetrics();
  const activeAlerts = useActiveAlerts();
  const { starredLines, isLineStarred } = useStarredLines();
  const matches = useMemo(() => searchLines(lines, searchText), [lines, searchText]);

  return (
    <FlashList
      // The key remounts the list for each search, which resets the scroll position.
      key={searchText}
      data={searchText.trim() === '' ? [...new Set([...starredLines, ...matches])] : matches}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={matches.length}>
          <LineRow line={item} isStarred={isLineStarred(item)} activeAlerts={activeAlerts} />
        </ListGroupCell>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('lines.noMatch.title')}
          message={t('lines.noMatch.message', { query: searchText.trim() })}
          action={{ title: t('lines.noMatch.action'), onPress: onClearSearch }}
        />
      }
    />
  );
}
