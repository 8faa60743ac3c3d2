import type { TFunction } from 'i18next';

import { ApiError } from '../core/api.ts';
import { en } from './en.ts';

function isErrorKey(key: string | undefined): key is keyof typeof en.errors {
  return key !== undefined && Object.hasOwn(en.errors, key);
}

/** Words a zod issue code or a validation rule of the server. */
export function describeProblem(t: TFunction, problem: string | undefined): string {
  return t(`errors.${isErrorKey(problem) ? problem : 'invalid'}`);
}

export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.internal_error');
  if (error.field) return describeProblem(t, error.reason);
  if (error.code.endsWith('not_found')) return t('errors.not_found');
  return t(`errors.${isErrorKey(error.code) ? error.code : 'internal_error'}`);
}
