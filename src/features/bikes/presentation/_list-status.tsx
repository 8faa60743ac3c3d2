import { useRouter } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCity } from '@/core/api/city-context';
import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { LocationNotice } from '@/core/components/location-notice';

import type { BikeListState } from './use-bike-list';

/** Renders the notices above the rows of a loaded list, or its empty state. */
export function ListStatus({ list }: { readonly list: BikeListState }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const city = useCity().name;

  if (list.isSearching) {
    return (
      list.items.length === 0 && (
        <EmptyState
          isCompact
          icon={SearchX}
          tone="bike"
          title={t('bikes.empty.noMatchTitle', { query: list.searchText.trim() })}
          message={t('bikes.empty.noMatchMessage')}
          action={{ title: t('bikes.empty.showAll'), onPress: () => list.setSearchText('') }}
        />
      )
    );
  }
  if (list.items.length === 0) {
    const action = list.hasBikeService
      ? { title: t('bikes.empty.showStations'), onPress: () => list.showList('stations') }
      : { title: t('bikes.empty.planTrip'), onPress: () => router.navigate('/plan') };
    return (
      <EmptyState
        isCompact
        icon={Route}
        tone="bike"
        title={t(list.hasBikeService ? 'bikes.empty.noPathsTitle' : 'bikes.empty.noStationsTitle', {
          city,
        })}
        message={t('bikes.empty.noPathsMessage', { city })}
        action={action}
      />
    );
  }
  return (
    <>
      {!list.hasBikeService && (
        <Banner
          tone="bike"
          icon={Bike}
          title={t('bikes.empty.noStationsTitle', { city })}
          message={t('bikes.empty.noStationsMessage')}
        />
      )}
      <LocationNotice deniedMessage={t('bikes.locationDenied')} />
    </>
  );
}
