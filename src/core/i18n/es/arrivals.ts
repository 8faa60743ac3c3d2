import type { arrivals as english } from '../en/arrivals';

export const arrivals: typeof english = {};
