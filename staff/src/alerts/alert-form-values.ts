import {
  alertDraftSchema,
  type AlertRecurrence,
  type EditableAlert,
  type Language,
  type ParsedAlertDraft,
} from '@ochava/contract';
import { z } from 'zod';

import { toInputTime } from '../core/local-time.ts';
import { getEditableTranslations, omitBlankTranslations } from '../core/translations.ts';
import {
  type AlertScope,
  createScope,
  findMissingField,
  readScope,
  toDraftFields,
} from './alert-scope.ts';

export interface AlertFormValues extends Pick<
  ParsedAlertDraft,
  'title' | 'body' | 'translations' | 'activePeriods'
> {
  readonly scope: AlertScope;
  /** A local time of the city, or empty for now. */
  readonly start: string;
  /** A local time of the city, or empty until further notice. */
  readonly end: string;
  readonly isRecurring: boolean;
  readonly recurrence: AlertRecurrence;
}

export function createAlertFormValues(
  alert: EditableAlert | undefined,
  { language, timeZone }: { readonly language: Language; readonly timeZone: string },
): AlertFormValues {
  const { weekdays = [], startTime = '08:00', endTime = '13:00' } = alert?.recurrence ?? {};
  return {
    scope: alert ? readScope(alert) : createScope('street'),
    title: alert?.title ?? '',
    body: alert?.body ?? '',
    translations: getEditableTranslations(alert?.translations, { title: '', body: '' }, language),
    start: toInputTime(alert?.start, timeZone),
    end: toInputTime(alert?.end, timeZone),
    activePeriods: alert?.activePeriods ?? [],
    isRecurring: Boolean(alert?.recurrence),
    // A `time` input needs two digits for the hour.
    recurrence: {
      weekdays,
      startTime: startTime.padStart(5, '0'),
      endTime: endTime.padStart(5, '0'),
    },
  };
}

export const alertFormSchema = z
  .custom<AlertFormValues>()
  .transform(({ scope, isRecurring, ...values }, context): unknown => {
    const missingField = findMissingField(scope);
    if (missingField) {
      context.addIssue({ code: 'too_small', origin: 'array', minimum: 1, path: [missingField] });
    }
    return {
      ...values,
      ...toDraftFields(scope),
      translations: omitBlankTranslations(values.translations),
      start: values.start || undefined,
      end: values.end || null,
      recurrence: isRecurring ? values.recurrence : null,
    };
  })
  .pipe(alertDraftSchema);
