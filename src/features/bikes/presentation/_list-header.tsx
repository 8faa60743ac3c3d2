import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { SearchField } from '@/core/components/search-field';
import { useIsLargeText } from '@/core/device/display-metrics';

import { ListSwitch } from './_switches';
import type { BikeListState } from './use-bike-list';

export function ListHeader({ list }: { readonly list: BikeListState }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <SheetHeader title={t('bikes.title')} actions={!isLargeText && <ListSwitch list={list} />}>
      <SearchField
        label={t('bikes.search')}
        value={list.searchText}
        onChangeText={list.setSearchText}
      />
    </SheetHeader>
  );
}
