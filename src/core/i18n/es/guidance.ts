import type { guidance as english } from '../en/guidance';

export const guidance: typeof english = {};
