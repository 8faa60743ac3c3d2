import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { PlacePicker, SuggestedPlaces } from '@/core/components/place-picker';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { SegmentedControl } from '@/core/components/segmented-control';
import { TextField } from '@/core/components/text-field';
import type { NamedPoint } from '@/core/navigation/hrefs';

import { LABEL_MAX_LENGTH, SAVED_PLACE_KINDS } from '../domain/saved-place';
import { usePlaceForm } from './use-place-form';

export function EditPlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, editedPlace, submitForm, deleteEditedPlace } = usePlaceForm(isPickerOpen);
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: point } = useController({ control, name: 'point' });
  const { field: label, fieldState: labelState } = useController({ control, name: 'label' });

  function selectPoint({ name, lat, lon }: NamedPoint): void {
    point.onChange({ name, lat, lon });
    setIsPickerOpen(false);
  }

  if (isPickerOpen || !point.value) {
    return (
      <PlacePicker
        title={t(`savedPlaces.pick.${kind.value}`)}
        onSelect={selectPoint}
        onCancel={point.value ? () => setIsPickerOpen(false) : undefined}
      >
        <SuggestedPlaces onSelect={selectPoint} />
      </PlacePicker>
    );
  }

  return (
    <Screen
      title={t(editedPlace ? 'savedPlaces.form.editTitle' : 'savedPlaces.save')}
      footer={
        <Button
          title={t('common.save')}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon={MapPin}
          tone="danger"
          title={point.value.name}
          hint={t('savedPlaces.form.changePlaceHint')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <SectionHeading title={t('savedPlaces.form.kind')} />
      <SegmentedControl
        label={t('savedPlaces.form.kind')}
        options={SAVED_PLACE_KINDS.map((value) => ({
          value,
          title: t(`savedPlaces.kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'other' && (
        <TextField
          label={t('savedPlaces.form.label')}
          placeholder={t('savedPlaces.form.labelPlaceholder')}
          error={labelState.error && t('savedPlaces.form.labelRequired')}
          value={label.value}
          onChangeText={label.onChange}
          maxLength={LABEL_MAX_LENGTH}
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      )}
      {editedPlace && (
        <Button
          variant="danger"
          size="small"
          title={t('savedPlaces.form.delete')}
          onPress={() => void deleteEditedPlace()}
        />
      )}
    </Screen>
  );
}
