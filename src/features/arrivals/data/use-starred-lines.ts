import {
  type Line,
  type LineReference,
  resolveLineReference,
  toLineReference,
} from '@ochava/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';

import { useFavoriteStopStore } from './favorite-stop-store';

interface StarredLines {
  readonly starredLines: readonly Line[];
  readonly isLineStarred: (line: LineReference) => boolean;
  readonly toggleLineStar: (line: Line) => void;
}

export function useStarredLines(): StarredLines {
  const store = useFavoriteStopStore();
  const references = useStore(store, (state) => state.starredLines);
  const lines = useApiQuery((transitApi) => ({
    ...getLinesQuery(transitApi),
    enabled: references.length > 0,
  })).data;

  return useMemo(() => {
    const resolveLine = (reference: LineReference): Line | undefined =>
      resolveLineReference(reference, lines ?? []);
    const starredLines = references.flatMap((reference) => resolveLine(reference) ?? []);
    const isLineStarred = ({ id, shortName }: LineReference): boolean =>
      starredLines.some((line) => line.id === id && line.shortName === shortName);

    function toggleLineStar(line: Line): void {
      void store.saveState({
        starredLines: isLineStarred(line)
          ? references.filter((reference) => resolveLine(reference)?.id !== line.id)
          : [...references, toLineReference(line)],
      });
    }
    return { starredLines, isLineStarred, toggleLineStar };
  }, [store, references, lines]);
}
