import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovableChip } from '../components/badges.tsx';
import { getAddressQuery } from '../core/queries.ts';
import type { DraftLocation } from './alert-scope.ts';

interface LocationChipProps {
  readonly location: DraftLocation;
  readonly position: number;
  readonly onRemove: () => void;
}

function LocationChip({ location, position, onRemove }: LocationChipProps): ReactElement {
  const { t } = useTranslation();
  const isNamed = typeof location === 'string';
  const { data } = useQuery({ ...getAddressQuery(isNamed ? [0, 0] : location), enabled: !isNamed });
  const name = isNamed ? location : (data?.place?.name ?? t('map.point'));
  return <RemovableChip name={`${position}. ${name}`} onRemove={onRemove} />;
}

interface LocationChipsProps {
  readonly locations: readonly DraftLocation[];
  readonly onChange: (locations: DraftLocation[]) => void;
}

export function LocationChips({ locations, onChange }: LocationChipsProps): ReactElement {
  return (
    <div className="row">
      {locations.map((location, index) => (
        <LocationChip
          key={index}
          location={location}
          position={index + 1}
          onRemove={() => onChange(locations.toSpliced(index, 1))}
        />
      ))}
    </div>
  );
}
