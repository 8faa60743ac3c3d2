import Bike from 'lucide-react-native/icons/bike';
import Layers from 'lucide-react-native/icons/layers';
import RouteOff from 'lucide-react-native/icons/route-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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
const RESOURCE_ICONS = { bikes: Bike, docks: SquareParking };
const LIST_NAMES: readonly BikeListName[] = ['stations', 'paths'];

interface ResourceSwitchProps {
  readonly value: StationResource;
  readonly onChange: (resource: StationResource) => void;
}

export function ResourceSwitch(props: ResourceSwitchProps): ReactNode {
  const { t } = useTranslation();
  const options = RESOURCES.map((value) => ({
    value,
    title: t(`bikes.resources.${value}`),
    icon: RESOURCE_ICONS[value],
  }));
  return (
    <SegmentedControl label={t('bikes.resourceSwitch')} options={options} isFloating {...props} />
  );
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

/** Keeps the switch on one row when large text makes it wider than the sheet. */
export function ScrollableListSwitch({ list }: { readonly list: BikeListState }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <ListSwitch list={list} />
    </ScrollView>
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
  chips: { flexDirection: 'row', gap: SPACING.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
