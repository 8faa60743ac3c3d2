import type { taxi as english } from '../en/taxi';

export const taxi: typeof english = {};
