import { normalizeSearchText } from '@ochava/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '../core/queries.ts';
import { formatStopName } from '../core/stop-name.ts';
import { LineBadge, RemovableChip } from './badges.tsx';
import { SearchField, type SearchOption } from './search-field.tsx';

const MAX_OPTION_COUNT = 30;

interface PickerProps {
  readonly ids: readonly string[];
  readonly onChange: (ids: string[]) => void;
}

interface ListPickerProps extends PickerProps {
  readonly label: string;
  readonly candidates: readonly SearchOption[];
  readonly getName: (id: string) => string;
  readonly renderChip?: (id: string) => ReactNode;
}

/** Returns the candidates that contain every word of `query`, those that start with it first. */
function filterOptions(candidates: readonly SearchOption[], query: string): SearchOption[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return [];
  const words = searchText.split(' ');
  const getRank = ({ name }: SearchOption): number =>
    normalizeSearchText(name).startsWith(searchText) ? 0 : 1;
  return candidates
    .filter(({ name, detail }) => {
      const text = normalizeSearchText(`${name} ${detail ?? ''}`);
      return words.every((word) => text.includes(word));
    })
    .sort((left, right) => getRank(left) - getRank(right))
    .slice(0, MAX_OPTION_COUNT);
}

function ListPicker(props: ListPickerProps): ReactElement {
  const { label, ids, candidates, getName, renderChip, onChange } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={label}
        query={query}
        options={filterOptions(candidates, query).filter(({ id }) => !ids.includes(id))}
        emptyMessage={t('common.noResults')}
        onQueryChange={setQuery}
        onSelect={({ id }) => onChange([...ids, id])}
      />
      <div className="row">
        {ids.map((id) => (
          <RemovableChip
            key={id}
            name={getName(id)}
            onRemove={() => onChange(ids.filter((otherId) => otherId !== id))}
          >
            {renderChip?.(id)}
          </RemovableChip>
        ))}
      </div>
    </>
  );
}

export function LinePicker(props: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { lines, findLine } = useNetwork();
  return (
    <ListPicker
      {...props}
      label={t('common.searchLine')}
      candidates={lines.map(({ id, shortName, longName }) => ({
        id,
        name: shortName,
        detail: longName,
      }))}
      getName={(id) => findLine(id)?.shortName ?? id}
      renderChip={(id) => <LineBadge lineId={id} />}
    />
  );
}

export function StopPicker(props: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { stops, findStop } = useNetwork();
  return (
    <ListPicker
      {...props}
      label={t('common.searchStop')}
      candidates={stops.map((stop) => ({
        id: stop.id,
        name: formatStopName(stop),
        detail: stop.description,
      }))}
      getName={(id) => {
        const stop = findStop(id);
        return stop ? formatStopName(stop) : id;
      }}
    />
  );
}
