import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';
import { SearchField } from '@/core/components/search-field';
import { SPACING } from '@/core/theme/tokens';

import { LineResults } from './_line-results';

export function LineListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(getLinesQuery);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('lines.title')} isScrollable={false}>
      <View style={styles.content}>
        <SearchField label={t('lines.search')} value={searchText} onChangeText={setSearchText} />
        <QueryContent query={query}>
          {(lines) => (
            <LineResults
              lines={lines}
              searchText={searchText}
              onClearSearch={() => setSearchText('')}
            />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
