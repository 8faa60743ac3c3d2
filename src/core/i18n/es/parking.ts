import type { parking as english } from '../en/parking';

export const parking: typeof english = {};
