import type { tours as english } from '../en/tours';

export const tours: typeof english = {};
