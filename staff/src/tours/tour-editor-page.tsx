import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Coordinate,
  type EditableTour,
  editableTourSchema,
  type TourDraft,
} from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';

import { EditorForm } from '../components/editor-form.tsx';
import { FieldGroup, SegmentedControl } from '../components/fields.tsx';
import { StopPicker } from '../components/network-pickers.tsx';
import { PlaceSearch } from '../components/place-search.tsx';
import { QueryState } from '../components/query-state.tsx';
import { TitleAndTextFields } from '../components/translated-fields.tsx';
import { EDITED_RECORD_OPTIONS, fetchAddress, getResourceQuery } from '../core/queries.ts';
import { useRecordSaving } from '../core/use-record-saving.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import { CityMap, MapFocus } from '../map/city-map.tsx';
import { createTourFormValues, tourFormSchema } from './tour-form-values.ts';
import { TourLayers } from './tour-layers.tsx';
import { TourPointFields } from './tour-point-fields.tsx';

const MODES = ['walk', 'bike'] as const;
const DIRTY = { shouldDirty: true };

function TourForm({ tour }: { readonly tour?: EditableTour }): ReactElement {
  const { t, language } = useFormatters();
  const form = useForm({
    resolver: zodResolver(tourFormSchema),
    defaultValues: createTourFormValues(tour, language),
  });
  const { control, setValue, clearErrors } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'places' });
  const [mode, places, stopIds] = useWatch({ control, name: ['mode', 'places', 'stopIds'] });
  const [focus, setFocus] = useState<readonly Coordinate[]>(tour?.points ?? []);
  const points = places.map(({ coordinate }) => coordinate);
  const isRouteCurrent = String([mode, points]) === String([tour?.mode, tour?.points]);
  const { saveDraft, newerRecord } = useRecordSaving({
    path: '/admin/tours',
    schema: editableTourSchema,
    storedRecord: tour,
    buildCreation: (draft: TourDraft, newId): TourDraft => ({ ...draft, newId }),
    buildUpdate: (draft, version): TourDraft => ({ ...draft, version }),
  });

  async function addPoint(coordinate: Coordinate, placeName?: string): Promise<void> {
    const name = placeName ?? (await fetchAddress(coordinate)) ?? t('map.point');
    append({ coordinate, name, text: '', translations: {} }, { shouldFocus: false });
    clearErrors();
  }

  return (
    <EditorForm
      form={form}
      collection="tours"
      title={t(tour ? 'tours.edit' : 'tours.new')}
      isNew={!tour}
      onSave={saveDraft}
      newerVersion={newerRecord && { title: newerRecord.title, text: newerRecord.description }}
      aside={
        <CityMap hint={t('tours.hint')} onPress={addPoint}>
          <MapFocus coordinates={focus} />
          <TourLayers
            {...{ points, mode }}
            route={isRouteCurrent ? tour?.route : undefined}
            pointNames={places.map(({ name }) => name)}
            onMovePoint={(index, moved) => setValue(`places.${index}.coordinate`, moved, DIRTY)}
          />
        </CityMap>
      }
    >
      <SegmentedControl
        label={t('tours.mode')}
        options={MODES.map((value) => ({ value, label: t(`tours.modes.${value}`) }))}
        value={mode}
        onChange={(value) => setValue('mode', value, DIRTY)}
      />
      <FieldGroup names={places.length === 0 ? ['points'] : []} label={t('tours.points')}>
        <ol className="stack compact">
          {fields.map(({ id }, index) => (
            <TourPointFields
              key={id}
              index={index}
              pointCount={fields.length}
              name={places[index]?.name ?? ''}
              onMove={(newIndex) => move(index, newIndex)}
              onRemove={() => remove(index)}
            />
          ))}
        </ol>
        <PlaceSearch
          label={t('tours.searchPoint')}
          onSelect={(coordinate, name) => {
            setFocus([...points, coordinate]);
            void addPoint(coordinate, name);
          }}
        />
      </FieldGroup>
      <TitleAndTextFields textName="description" textLabel={t('tours.description')} />
      <FieldGroup names={['stopIds']} label={t('tours.stops')}>
        <StopPicker ids={stopIds} onChange={(ids) => setValue('stopIds', ids, DIRTY)} />
      </FieldGroup>
    </EditorForm>
  );
}

export function TourEditorPage(): ReactNode {
  const { id } = useParams();
  const query = useQuery({
    ...getResourceQuery(`/admin/tours/${id}`, editableTourSchema),
    ...EDITED_RECORD_OPTIONS,
    enabled: Boolean(id),
  });
  if (!id) return <TourForm />;
  return <QueryState query={query}>{(tour) => <TourForm key={id} tour={tour} />}</QueryState>;
}
