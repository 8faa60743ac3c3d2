import type { Point } from '@ochava/contract';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useBikeStore } from '../data/bike-store';
import {
  type BikeListItem,
  type BikeListName,
  groupFavoritesFirst,
  listPathEntries,
  listStationEntries,
  searchBikeList,
} from '../domain/bike-list';
import type { BikeNetwork } from './use-bike-network';

export interface BikeListState {
  readonly items: readonly BikeListItem[];
  /** False once the server has answered that the city has no stations. */
  readonly hasBikeService: boolean;
  readonly listName: BikeListName;
  /** Shows the list `listName` and clears the search text. */
  readonly showList: (listName: BikeListName) => void;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly isSearching: boolean;
}

export function useBikeList(network: BikeNetwork, origin: Point): BikeListState {
  const { stations, paths, stationsQuery } = network;
  const favoriteStationIds = useStore(useBikeStore(), (state) => state.favoriteStationIds);
  const [chosenListName, setListName] = useState<BikeListName>('stations');
  const [searchText, setSearchText] = useState('');

  const hasBikeService = stationsQuery.data?.length !== 0;
  const listName = hasBikeService ? chosenListName : 'paths';
  const isSearching = searchText.trim() !== '';
  const arePathsListed = isSearching || listName === 'paths';

  const stationEntries = useMemo(() => listStationEntries(stations, origin), [stations, origin]);
  const pathEntries = useMemo(
    () => (arePathsListed ? listPathEntries(paths, origin) : []),
    [arePathsListed, paths, origin],
  );
  const items = useMemo(() => {
    if (isSearching) return searchBikeList(stationEntries, pathEntries, searchText);
    if (listName === 'paths') return pathEntries;
    return groupFavoritesFirst(stationEntries, favoriteStationIds);
  }, [isSearching, searchText, listName, stationEntries, pathEntries, favoriteStationIds]);

  function showList(name: BikeListName): void {
    setListName(name);
    setSearchText('');
  }

  return { items, hasBikeService, listName, showList, searchText, setSearchText, isSearching };
}
