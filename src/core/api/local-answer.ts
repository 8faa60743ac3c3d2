import { QueryCache, replaceEqualDeep } from '@tanstack/react-query';
import { err, ok } from 'neverthrow';

import type { ApiError } from '../errors/api-error';
import type { ApiResult } from './transit-api';

/** Says why a response was computed on the device. */
export interface LocalAnswer {
  /** The server's failure, or a timeout if its response is still pending. */
  readonly serverError: ApiError;
  readonly serverResult: ApiResult<unknown>;
  /** When the server last confirmed the bundle, by the server's clock. */
  readonly bundleConfirmedAtMs: number;
}

/** The responses keep the contract's types, so their origin is recorded beside them. */
const localAnswersByResponse = new WeakMap<object, LocalAnswer>();

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

export function markLocalAnswer(response: unknown, localAnswer: LocalAnswer): void {
  if (isObject(response)) localAnswersByResponse.set(response, localAnswer);
}

/** Returns undefined unless `response` is an object that `TransitApi` computed from the bundle. */
export function getLocalAnswer(response: unknown): LocalAnswer | undefined {
  return isObject(response) ? localAnswersByResponse.get(response) : undefined;
}

/** Lets the server's late response replace the local `response` only if it passes `isAcceptable`. */
export function restrictReplacement<Response>(
  response: Response,
  isAcceptable: (lateResponse: Response) => boolean,
): void {
  const localAnswer = getLocalAnswer(response);
  if (!localAnswer) return;
  const serverResult = localAnswer.serverResult.andThrough((lateResponse) =>
    isAcceptable(lateResponse as Response) ? ok() : err(localAnswer.serverError),
  );
  markLocalAnswer(response, { ...localAnswer, serverResult });
}

/** A `structuralSharing` function that keeps the identity, and so the origin, of local answers. */
export function shareServerData(oldData: unknown, newData: unknown): unknown {
  const hasLocalAnswer = getLocalAnswer(oldData) ?? getLocalAnswer(newData);
  return hasLocalAnswer ? newData : replaceEqualDeep(oldData, newData);
}

/** Creates a cache in which the server's late response replaces a local answer. */
export function createReplacingQueryCache(): QueryCache {
  return new QueryCache({
    onSuccess: (data, query) => {
      void getLocalAnswer(data)?.serverResult.andTee((response) => {
        if (query.state.data === data) query.setData(response, { manual: true });
      });
    },
  });
}
