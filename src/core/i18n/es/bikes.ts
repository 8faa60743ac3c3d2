import type { bikes as english } from '../en/bikes';

export const bikes: typeof english = {};
