import type { Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components/banner';
import { DividedRows } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { SectionHeading } from '@/core/components/section-heading';
import { getStopHref } from '@/core/navigation/hrefs';

import { useFavoriteStops } from '../../data/favorite-stop-store';
import { type FavoriteStop, resolveFavoriteStop } from '../../domain/favorite-stop';
import { FavoriteDialog } from './_favorite-dialog';

interface FavoriteRowProps {
  readonly favorite: FavoriteStop;
  /** The favorite's stop, or undefined if the timetable no longer has it. */
  readonly stop: Stop | undefined;
  readonly onEdit: () => void;
}

function FavoriteRow({
  favorite: { label, stopCode: code },
  stop,
  onEdit,
}: FavoriteRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const editButton = (
    <IconButton
      icon={Pencil}
      variant="muted"
      label={t('arrivals.favorites.edit', { label })}
      onPress={onEdit}
    />
  );
  if (!stop)
    return (
      <ListRow
        icon={StarOff}
        tone="neutral"
        title={label}
        subtitle={t('arrivals.favorites.stopRemoved', { code })}
        action={editButton}
      />
    );

  const codeText = t('transit.stopCode', { code });
  return (
    <ListRow
      icon={Star}
      tone="warning"
      title={label}
      subtitle={label === stop.name ? codeText : `${stop.name} · ${codeText}`}
      hint={t('arrivals.openStopHint')}
      onPress={() => router.navigate(getStopHref(stop))}
      action={editButton}
    />
  );
}

export function FavoriteStops({ stops }: { readonly stops: readonly Stop[] }): ReactNode {
  const { t } = useTranslation();
  const favorites = useFavoriteStops();
  const [editedFavorite, setEditedFavorite] = useState<FavoriteStop | null>(null);

  if (favorites.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon={Star}
        title={t('arrivals.favorites.emptyTitle')}
        message={t('arrivals.favorites.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t('arrivals.favorites.title')} />
      <DividedRows>
        {favorites.map((favorite) => (
          <FavoriteRow
            key={favorite.id}
            favorite={favorite}
            stop={resolveFavoriteStop(favorite, stops)}
            onEdit={() => setEditedFavorite(favorite)}
          />
        ))}
      </DividedRows>
      {editedFavorite && (
        <FavoriteDialog favorite={editedFavorite} onClose={() => setEditedFavorite(null)} />
      )}
    </>
  );
}
