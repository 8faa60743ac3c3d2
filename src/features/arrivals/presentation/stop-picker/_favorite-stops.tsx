import type { Stop } from '@ochava/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopDepartures } from '@/core/components/arrival-row/stop-departures';
import { Banner } from '@/core/components/banner';
import { DividedRows } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { SectionHeading } from '@/core/components/section-heading';

import type { ResolvedFavorite } from '../../data/use-resolved-favorites';
import type { FavoriteStop } from '../../domain/favorite-stop';
import { FavoriteDialog } from './_favorite-dialog';
import { StopCard } from './_stop-card';

interface FavoriteStopsProps {
  readonly favorites: readonly ResolvedFavorite[];
  readonly getDepartures: (stop: Stop) => StopDepartures | undefined;
}

export function NoFavoritesBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon={Star}
      title={t('arrivals.favorites.emptyTitle')}
      message={t('arrivals.favorites.emptyMessage')}
    />
  );
}

export function FavoriteStops({ favorites, getDepartures }: FavoriteStopsProps): ReactNode {
  const { t } = useTranslation();
  const [editedFavorite, setEditedFavorite] = useState<FavoriteStop | null>(null);

  if (favorites.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('arrivals.favorites.title')} />
      <DividedRows>
        {favorites.map(({ favorite, stop }) => {
          const { id, label, stopCode: code } = favorite;
          const editButton = (
            <IconButton
              icon={Pencil}
              variant="muted"
              label={t('arrivals.favorites.edit', { label })}
              onPress={() => setEditedFavorite(favorite)}
            />
          );
          return stop ? (
            <StopCard
              key={id}
              stop={stop}
              label={label}
              departures={getDepartures(stop)}
              action={editButton}
            />
          ) : (
            <ListRow
              key={id}
              icon={StarOff}
              tone="neutral"
              title={label}
              subtitle={t('arrivals.favorites.stopRemoved', { code })}
              action={editButton}
            />
          );
        })}
      </DividedRows>
      {editedFavorite && (
        <FavoriteDialog favorite={editedFavorite} onClose={() => setEditedFavorite(null)} />
      )}
    </>
  );
}
