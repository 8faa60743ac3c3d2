import { applyTranslation } from '@ochava/contract';
import type { ReactNode } from 'react';

import { useCity } from '@/core/api/city-context';
import { getFaresQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { SectionHeading } from '@/core/components/section-heading';
import { useFormatters } from '@/core/i18n/use-formatters';

import type { Card } from '../domain/card';
import { findFareType, listFareTypes } from '../domain/fare-type';
import { SelectionMark } from './_selection-mark';

interface FareTypeFieldProps {
  readonly fareId: Card['fareId'];
  readonly onChange: (fareId: Card['fareId']) => void;
}

/** Renders nothing in a city without reduced fares. */
export function FareTypeField({ fareId, onChange }: FareTypeFieldProps): ReactNode {
  const { t, language, formatMoney, formatSpokenMoney } = useFormatters();
  const city = useCity();
  const fareTypes = listFareTypes(city, useApiQuery(getFaresQuery).data ?? []).map((fare) =>
    applyTranslation(fare, language),
  );
  const selectedFare = findFareType(fareTypes, fareId);
  if (fareTypes.length < 2) return null;

  return (
    <>
      <SectionHeading title={t('cards.edit.fareType')} />
      <ListGroup>
        {fareTypes.map((fare) => (
          <ListRow
            key={fare.id}
            role="radio"
            aria-checked={fare === selectedFare}
            title={fare.name}
            subtitle={[formatMoney(fare.amount), fare.validity].filter(Boolean).join(' · ')}
            label={[fare.name, formatSpokenMoney(fare.amount), fare.validity]
              .filter(Boolean)
              .join(', ')}
            trailing={<SelectionMark isSelected={fare === selectedFare} />}
            onPress={() => onChange(fare.id === city.fareRules.busFareId ? null : fare.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
