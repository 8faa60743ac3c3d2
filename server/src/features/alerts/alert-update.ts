import {
  alertDraftSchema,
  type alertUpdateSchema,
  languageSchema,
  type ParsedAlertDraft,
} from '@ochava/contract';
import type { StoredDraft } from '@ochava/engine/alerts/alert-content.ts';
import type { z } from 'zod';

type AlertText = Pick<StoredDraft, 'title' | 'body'>;

const draftFieldsSchema = alertDraftSchema.strip();

/** Returns true if a field of the original text has changed and the same field of its translation has not. */
function isTranslationOutdated(
  original: { readonly stored: AlertText; readonly updated: AlertText },
  translation: { readonly stored?: AlertText; readonly updated?: AlertText },
): boolean {
  return (['title', 'body'] as const).some(
    (field) =>
      original.stored[field] !== original.updated[field] &&
      translation.stored?.[field] === translation.updated?.[field],
  );
}

/** Returns the draft that replaces `stored`. It keeps an omitted `start`, and has no outdated translation. */
export function applyAlertUpdate(
  stored: StoredDraft,
  update: z.output<typeof alertUpdateSchema>,
): ParsedAlertDraft {
  const draft = draftFieldsSchema.parse({ ...update, start: update.start ?? stored.start });
  if (update.keepTranslations) return draft;

  const currentLanguages = languageSchema.options.filter((language) => {
    const translation = {
      stored: stored.translations[language],
      updated: draft.translations[language],
    };
    return translation.updated && !isTranslationOutdated({ stored, updated: draft }, translation);
  });
  const translations = Object.fromEntries(
    currentLanguages.map((language) => [language, draft.translations[language]]),
  );
  return { ...draft, translations };
}
