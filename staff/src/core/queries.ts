import {
  type City,
  citySchema,
  type Coordinate,
  type Line,
  linesResponseSchema,
  reversePlaceResponseSchema,
  type Stop,
  stopsResponseSchema,
} from '@ochava/contract';
import { QueryClient, useSuspenseQueries, useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';

import { fetchResource } from './api.ts';

/** With the network mode `always`, a request without a connection fails instead of pausing. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

interface ResourceQuery<Body> {
  readonly queryKey: readonly string[];
  readonly queryFn: () => Promise<Body>;
}

/** Returns the options of a query whose key is its `path`. */
export function getResourceQuery<Body>(path: string, schema: z.ZodType<Body>): ResourceQuery<Body> {
  return { queryKey: [path], queryFn: () => fetchResource(path, schema) };
}

const REFERENCE_DATA_OPTIONS = { staleTime: 3_600_000 };

/** A form starts from a fresh copy of its record, which is not replaced while it is edited. */
export const EDITED_RECORD_OPTIONS = { gcTime: 0, staleTime: Infinity };

export function useCity(): City {
  return useSuspenseQuery({ ...getResourceQuery('/city', citySchema), ...REFERENCE_DATA_OPTIONS })
    .data;
}

export interface Network {
  readonly lines: readonly Line[];
  readonly stops: readonly Stop[];
  /** Accepts an id or a line number, as a draft does. */
  readonly findLine: (reference: string) => Line | undefined;
  /** Accepts an id or a stop number, as a draft does. */
  readonly findStop: (reference: string) => Stop | undefined;
}

export function useNetwork(): Network {
  const [{ data: linesBody }, { data: stopsBody }] = useSuspenseQueries({
    queries: [
      { ...getResourceQuery('/lines', linesResponseSchema), ...REFERENCE_DATA_OPTIONS },
      { ...getResourceQuery('/stops', stopsResponseSchema), ...REFERENCE_DATA_OPTIONS },
    ],
  });
  const { lines } = linesBody;
  const { stops } = stopsBody;
  return useMemo(
    () => ({
      lines,
      stops,
      findLine: (reference) =>
        lines.find(({ id }) => id === reference) ??
        lines.find(({ shortName }) => shortName === reference),
      findStop: (reference) =>
        stops.find(({ id }) => id === reference) ?? stops.find(({ code }) => code === reference),
    }),
    [lines, stops],
  );
}

type AddressBody = z.infer<typeof reversePlaceResponseSchema>;

export function getAddressQuery([lat, lon]: Coordinate): ResourceQuery<AddressBody> {
  const path = `/places/reverse?lat=${lat}&lon=${lon}`;
  return { ...getResourceQuery(path, reversePlaceResponseSchema), ...REFERENCE_DATA_OPTIONS };
}

/** Resolves to the address or corner at `coordinate`, or to null if the server has none or fails. */
export function fetchAddress(coordinate: Coordinate): Promise<string | null> {
  return queryClient.fetchQuery(getAddressQuery(coordinate)).then(
    ({ place }) => place?.name ?? null,
    () => null,
  );
}
