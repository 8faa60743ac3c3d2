import { resolveStopReference, type Stop, type StopOrStation } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { listStopsAndStations } from '../domain/favorite-stop';

/**
 * Returns the stop that the route's `code` and `id` name. Once found, the stop is followed through
 * a new timetable, in which those parameters can name another stop.
 */
export function useLinkedStop(stops: readonly Stop[] | undefined): StopOrStation | undefined {
  const { code, id } = useLocalSearchParams<{ code: string; id?: string }>();
  const linkKey = `${code} ${id}`;
  const [linked, setLinked] = useState<{ readonly linkKey: string; readonly stop: Stop }>();
  const linkedStop = linked?.linkKey === linkKey ? linked.stop : undefined;

  const stop = useMemo(() => {
    const candidates = stops ? listStopsAndStations(stops) : [];
    if (linkedStop) return resolveStopReference(linkedStop, candidates);
    // A link built from a stop id alone passes that id as `code` too.
    const stopWithId =
      code === id ? candidates.find((candidate) => candidate.id === id) : undefined;
    return (
      stopWithId ??
      resolveStopReference({ code, id }, candidates) ??
      candidates.find((candidate) => candidate.code === code)
    );
  }, [stops, linkedStop, code, id]);
  if (stop && !linkedStop) setLinked({ linkKey, stop });
  return stop;
}
