import type { Place } from '@ochava/contract';
import type { TFunction } from 'i18next';

/**
 * Moves a search result's uncertainty into its name, so that every screen and sentence that later
 * names the place states it too.
 */
export function labelInexactPlace(t: TFunction, result: Place): Place {
  const { isApproximate, unmatchedNumber, ...place } = result;
  const { name } = place;
  if (isApproximate) return { ...place, name: t('places.approximateName', { name }) };
  if (unmatchedNumber === undefined) return place;
  return { ...place, name: t('places.unmatchedNumberName', { name, number: unmatchedNumber }) };
}
