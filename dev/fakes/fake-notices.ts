import type { Notice } from '@ochava/contract';

import { getInstantIn } from './fake-builders';
import { FAKE_LINES } from './fake-city';

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  const lineId = FAKE_LINES[120].id;
  return {
    id: 'notice-1',
    effect: 'delays',
    lineIds: [lineId],
    selectors: [{ lineId }],
    title: 'Heavy traffic near the stadium',
    body: 'Allow 15 extra minutes.',
    translations: {},
    start: getInstantIn(-60),
    end: null,
    activePeriods: [],
    ...overrides,
  };
}
