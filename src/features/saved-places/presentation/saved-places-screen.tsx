import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { getPlanHref } from '@/core/navigation/hrefs';

import { formatPlaceTitle, toTripEndpoint } from '../data/saved-place-messages';
import { useSavedPlaces } from '../data/saved-place-store';
import { SAVED_PLACE_STYLES } from '../data/saved-place-styles';
import { listUnsavedKinds } from '../domain/saved-place';

export function SavedPlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const places = useSavedPlaces();
  const openEditor = (params: Record<string, string>): void =>
    router.navigate({ pathname: '/places/edit', params });

  return (
    <Screen
      title={t('savedPlaces.title')}
      footer={
        <Button
          icon={Plus}
          title={t('savedPlaces.add')}
          onPress={() => openEditor({ kind: 'other' })}
        />
      }
    >
      <ListGroup>
        {places.map((place) => (
          <ListRow
            key={place.id}
            {...SAVED_PLACE_STYLES[place.kind]}
            title={formatPlaceTitle(t, place)}
            subtitle={place.name}
            hint={t('savedPlaces.planHint')}
            onPress={() => router.navigate(getPlanHref({ destination: toTripEndpoint(t, place) }))}
            action={
              <IconButton
                icon={Pencil}
                variant="muted"
                label={t('savedPlaces.edit', { title: formatPlaceTitle(t, place) })}
                onPress={() => openEditor({ id: place.id })}
              />
            }
          />
        ))}
        {listUnsavedKinds(places).map((kind) => (
          <ListRow
            key={kind}
            icon={SAVED_PLACE_STYLES[kind].icon}
            tone="neutral"
            title={t(`savedPlaces.kinds.${kind}`)}
            subtitle={t('savedPlaces.setAddress')}
            onPress={() => openEditor({ kind })}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('savedPlaces.privacy')}
      </AppText>
    </Screen>
  );
}
