import type { voice as english } from '../en/voice';

export const voice: typeof english = {};
