import type { alarms as english } from '../en/alarms';

export const alarms: typeof english = {};
