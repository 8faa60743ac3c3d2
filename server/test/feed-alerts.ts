import { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';
import { listStops } from '@ochava/engine/timetable/stop-catalog.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';

import type { SelectorContext } from '../src/features/alerts/feed-selectors.ts';

export function createSelectorContext(timetable: Timetable, nowMs: number): SelectorContext {
  const lines = completeSteps(listLines(timetable));
  const network = new LineNetwork({ lines, stops: completeSteps(listStops(timetable, lines)) });
  return { network, matcher: new TripMatcher(timetable), nowMs };
}
