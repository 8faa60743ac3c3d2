import Layers from 'lucide-react-native/icons/layers';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/core/components/chip';
import { IconButton } from '@/core/components/icon-button';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SPACING } from '@/core/theme/tokens';

import { useBikeStore } from '../data/bike-store';
import type { BikeListName } from '../domain/bike-list';
import type { StationResource } from '../domain/station-availability';
import type { BikeListState } from './use-bike-list';

const RESOURCES: readonly StationResource[] = ['bikes', 'docks'];
const LIST_NAMES: readonly BikeListName[] = ['stations', 'paths'];

interface ResourceSwitchProps {
  readonly value: StationResource;
  readonly onChange: (resource: StationResource) => void;
  readonly isFloating: boolean;
}

export function ResourceSwitch(props: ResourceSwitchProps): ReactNode {
  const { t } = useTranslation();
  const options = RESOURCES.map((value) => ({ value, title: t(`bikes.resources.${value}`) }));
  return <SegmentedControl label={t('bikes.resourceSwitch')} options={options} {...props} />;
}

/**
 * Selects the station list or the path list. Neither is selected during a search, which covers
 * both.
 */
export function ListSwitch({ list }: { readonly list: BikeListState }): ReactNode {
  const { t } = useTranslation();
  if (!list.hasBikeService) return null;
  return (
    <View role="radiogroup" aria-label={t('bikes.listSwitch')} style={styles.chips}>
      {LIST_NAMES.map((listName) => (
        <Chip
          key={listName}
          role="radio"
          title={t(`bikes.lists.${listName}`)}
          isSelected={listName === list.listName && !list.isSearching}
          onPress={() => list.showList(listName)}
        />
      ))}
    </View>
  );
}

export function PathLayerSwitch(): ReactNode {
  const { t } = useTranslation();
  const bikeStore = useBikeStore();
  const isVisible = useStore(bikeStore, (state) => state.isPathLayerVisible);
  return (
    <IconButton
      icon={isVisible ? Layers : RouteOff}
      role="switch"
      aria-checked={isVisible}
      label={t('bikes.pathLayer')}
      onPress={() => void bikeStore.saveState({ isPathLayerVisible: !isVisible })}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
