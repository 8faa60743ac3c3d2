import type { Stop } from '@ochava/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '@/core/app-core';
import { IconButton } from '@/core/components/icon-button';

import { useFavoriteStopStore } from '../../data/favorite-stop-store';
import { useResolvedFavorites } from '../../data/use-resolved-favorites';
import { getFavoriteStopFields } from '../../domain/favorite-stop';

export function FavoriteButton({ stop }: { readonly stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const { generateId, serverClock } = useAppCore();
  const { addFavorite, removeFavorite } = useFavoriteStopStore();
  const favorite = useResolvedFavorites().find((entry) => entry.stop?.id === stop.id)?.favorite;

  function toggleFavorite(): void {
    if (favorite) return removeFavorite(favorite.id);
    addFavorite({
      id: generateId(),
      ...getFavoriteStopFields(stop),
      label: stop.name,
      createdAt: serverClock.getNow().toISOString(),
    });
  }

  return (
    <IconButton
      icon={Star}
      role="switch"
      aria-checked={favorite !== undefined}
      variant={favorite ? 'favorite' : 'muted'}
      label={t('arrivals.favorites.toggle')}
      onPress={toggleFavorite}
    />
  );
}
