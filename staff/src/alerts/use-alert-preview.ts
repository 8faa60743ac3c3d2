import { type AlertPreview, alertPreviewSchema } from '@ochava/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchResource } from '../core/api.ts';
import { type AlertScope, findMissingField, toDraftFields } from './alert-scope.ts';

export interface Evaluation {
  readonly scope: AlertScope;
  readonly preview: AlertPreview;
}

interface PreviewState {
  /** The latest successful preview in the same mode. It keeps the map usable after a rejected change. */
  readonly evaluation: Evaluation | undefined;
  readonly error: Error | null;
  readonly isLoading: boolean;
  readonly retry: () => void;
}

export function useAlertPreview(scope: AlertScope): PreviewState {
  const isComplete = !findMissingField(scope);
  const { data, error, isLoading, refetch } = useQuery(
    queryOptions({
      queryKey: ['/admin/alerts/preview', scope],
      queryFn: async (): Promise<Evaluation> => {
        const options = { method: 'POST', body: toDraftFields(scope) } as const;
        const preview = await fetchResource('/admin/alerts/preview', alertPreviewSchema, options);
        return { scope, preview };
      },
      enabled: isComplete,
      staleTime: Infinity,
    }),
  );
  const [latest, setLatest] = useState<Evaluation>();
  const evaluation = data ?? (isComplete && latest?.scope.mode === scope.mode ? latest : undefined);
  if (evaluation !== latest) setLatest(evaluation);
  return { evaluation, error, isLoading, retry: () => void refetch() };
}
