import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { TextField } from '@/core/components/text-field';

import { useFavoriteStopStore } from '../../data/favorite-stop-store';
import { FAVORITE_LABEL_MAX_LENGTH, type FavoriteStop } from '../../domain/favorite-stop';

const formSchema = z.object({ label: z.string().trim().min(1) });

interface FavoriteDialogProps {
  readonly favorite: FavoriteStop;
  readonly onClose: () => void;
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
      <Button title={t('common.save')} onPress={() => void saveLabel()} />
      <Button title={t('arrivals.favorites.remove')} variant="danger" onPress={handleRemove} />
    </Dialog>
  );
}
