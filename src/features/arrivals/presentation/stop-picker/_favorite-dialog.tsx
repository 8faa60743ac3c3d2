import { zodResolver } from '@hookform/resolvers/zod';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { SPACING } from '@/core/theme/tokens';

import { useFavoriteStops, useFavoriteStopStore } from '../../data/favorite-stop-store';
import { FAVORITE_LABEL_MAX_LENGTH, type FavoriteStop } from '../../domain/favorite-stop';

const formSchema = z.object({ label: z.string().trim().min(1) });

interface FavoriteDialogProps {
  readonly favorite: FavoriteStop;
  readonly onClose: () => void;
}

function PositionControl({ id }: { readonly id: string }): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useAppCore();
  const { moveFavorite } = useFavoriteStopStore();
  const favorites = useFavoriteStops();
  const total = favorites.length;
  const position = favorites.findIndex((favorite) => favorite.id === id) + 1;
  if (total < 2) return null;

  function moveByOffset(offset: number): void {
    moveFavorite(id, offset);
    screenReader.announceText(
      t('arrivals.favorites.position', { position: position + offset, total }),
    );
  }

  return (
    <View style={styles.position}>
      <AppText variant="secondary" style={styles.positionText}>
        {t('arrivals.favorites.position', { position, total })}
      </AppText>
      <IconButton
        icon={ArrowUp}
        variant="muted"
        label={t('arrivals.favorites.moveUp')}
        disabled={position === 1}
        onPress={() => moveByOffset(-1)}
      />
      <IconButton
        icon={ArrowDown}
        variant="muted"
        label={t('arrivals.favorites.moveDown')}
        disabled={position === total}
        onPress={() => moveByOffset(1)}
      />
    </View>
  );
}

export function FavoriteDialog({ favorite, onClose }: FavoriteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { renameFavorite, removeFavorite } = useFavoriteStopStore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: favorite.label },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'label' });

  const saveLabel = handleSubmit(({ label }) => {
    renameFavorite(favorite.id, label);
    onClose();
  });

  function handleRemove(): void {
    removeFavorite(favorite.id);
    onClose();
  }

  return (
    <Dialog title={t('arrivals.favorites.editTitle')} onClose={onClose}>
      <TextField
        label={t('arrivals.favorites.label')}
        helperText={t('arrivals.favorites.labelHelp')}
        error={fieldState.error && t('arrivals.favorites.labelRequired')}
        value={value}
        onChangeText={onChange}
        maxLength={Math.max(FAVORITE_LABEL_MAX_LENGTH, favorite.label.length)}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveLabel()}
      />
      <PositionControl id={favorite.id} />
      <Button title={t('common.save')} onPress={() => void saveLabel()} />
      <Button title={t('arrivals.favorites.remove')} variant="danger" onPress={handleRemove} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  positionText: { flex: 1 },
});
