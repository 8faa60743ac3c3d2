import { zodResolver } from '@hookform/resolvers/zod';
import { pointQuerySchema, pointSchema } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppCore } from '@/core/app-core';
import { useDiscardConfirmation } from '@/core/navigation/use-discard-confirmation';
import { useGoBack } from '@/core/navigation/use-go-back';

import { formatPlaceTitle, parsePlaceTitle } from '../data/saved-place-messages';
import { useSavedPlaces, useSavedPlaceStore } from '../data/saved-place-store';
import {
  findPlaceByTitle,
  listUnsavedKinds,
  SAVED_PLACE_KINDS,
  type SavedPlace,
} from '../domain/saved-place';

const kindSchema = z.enum(SAVED_PLACE_KINDS);
const linkedPointSchema = pointQuerySchema.extend({ name: z.string().min(1) });
const formSchema = z
  .object({
    kind: kindSchema,
    label: z.string().trim(),
    point: pointSchema.extend({ name: z.string() }).nullable(),
  })
  .refine(({ kind, label }) => kind !== 'other' || label !== '', { path: ['label'] });
type PlaceFields = z.infer<typeof formSchema>;

interface PlaceForm {
  readonly form: UseFormReturn<PlaceFields>;
  /** Undefined while a new place is being added. */
  readonly editedPlace: SavedPlace | undefined;
  readonly submitForm: () => Promise<void>;
  readonly deleteEditedPlace: () => Promise<void>;
}

/**
 * Reads the route parameters: `id` edits a place, and `kind` or `name`, `lat` and `lon` prefill a
 * new one.
 */
export function usePlaceForm(isPickerOpen: boolean): PlaceForm {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const goBack = useGoBack();
  const { generateId, requestConfirmation, showToast } = useAppCore();
  const { savePlace, deletePlace } = useSavedPlaceStore();
  const places = useSavedPlaces();
  const editedPlace = places.find(({ id }) => id === params.id);

  const linkedKind = kindSchema.safeParse(params.kind).data;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      kind: editedPlace?.kind ?? linkedKind ?? listUnsavedKinds(places)[0] ?? 'other',
      label: editedPlace?.label ?? '',
      point: linkedPointSchema.safeParse(editedPlace ?? params).data ?? null,
    },
  });
  const disableDiscardGuard = useDiscardConfirmation(form.formState.isDirty && !isPickerOpen);

  function closeForm(message: string): void {
    showToast({ kind: 'success', message });
    disableDiscardGuard();
    goBack();
  }

  async function saveFields({ kind, label, point }: PlaceFields): Promise<void> {
    if (!point) return;
    const placeTitle = kind === 'other' ? parsePlaceTitle(t, label) : { kind, label: '' };
    const title = formatPlaceTitle(t, placeTitle);
    const replacedPlace = findPlaceByTitle(places, placeTitle);
    if (replacedPlace && replacedPlace !== editedPlace) {
      const isConfirmed = await requestConfirmation({
        title: t('savedPlaces.replace.title', { title }),
        message: t('savedPlaces.replace.message', { title, name: replacedPlace.name }),
        confirmTitle: t('savedPlaces.replace.confirm'),
      });
      if (!isConfirmed) return;
    }
    const id = editedPlace?.id ?? generateId();
    if (await savePlace({ id, ...placeTitle, ...point }))
      closeForm(t('savedPlaces.saved', { title }));
  }

  async function deleteEditedPlace(): Promise<void> {
    if (!editedPlace) return;
    const title = formatPlaceTitle(t, editedPlace);
    const isConfirmed = await requestConfirmation({
      title: t('savedPlaces.remove.title', { title }),
      message: editedPlace.name,
      confirmTitle: t('savedPlaces.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletePlace(editedPlace.id)))
      closeForm(t('savedPlaces.deleted', { title }));
  }

  return { form, editedPlace, submitForm: form.handleSubmit(saveFields), deleteEditedPlace };
}
