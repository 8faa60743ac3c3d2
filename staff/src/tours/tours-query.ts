import { adminToursResponseSchema } from '@ochava/contract';

import { getResourceQuery } from '../core/queries.ts';

export const toursQuery = getResourceQuery('/admin/tours', adminToursResponseSchema);
