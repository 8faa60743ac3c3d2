import type { City } from '@ochava/contract';

import { createRequiredContext } from '../required-context';

/** No screen renders before the city is known, so `useCity` has no loading state. */
export const [CityContext, useCity] = createRequiredContext<City>('CityContext');
