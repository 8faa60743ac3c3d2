import { type AlertDraft, alertDraftSchema } from '@ochava/contract';
import type { AlertDerivation } from '@ochava/engine/alerts/alert-content.ts';
import { createAlertRouter } from '@ochava/engine/alerts/alert-router.ts';
import { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import { iterateLinePaths } from '@ochava/engine/alerts/line-paths.ts';
import { evaluateDraft } from '@ochava/engine/alerts/prepare-alert.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';
import type { LoadedCity } from '@ochava/server/core/city-build/load-city.ts';

/** Returns a function that derives the effects of a detour draft in `city`. */
export function createDetourEvaluator(
  city: LoadedCity,
): (fields: Partial<AlertDraft>) => Promise<AlertDerivation> {
  const geography = {
    network: new LineNetwork(city),
    streetRouter: new StreetRouter(city.streetGraph),
    router: createAlertRouter(city.streetGraph, (bounds) =>
      iterateLinePaths(city.timetable, bounds),
    ),
    placeIndex: city.placeIndex,
    timeZone: city.city.timeZone,
    timetableHash: 'unused',
  };
  return (fields) =>
    evaluateDraft(alertDraftSchema.parse({ kind: 'detour', title: 'Obras', ...fields }), geography);
}
