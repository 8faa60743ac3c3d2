import type { Language, ParsedAlertDraft } from '@ochava/contract';
import { useEffect, useMemo, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useNetwork } from '../core/queries.ts';
import { findOriginalLanguage, listLanguages } from '../core/translations.ts';
import { i18n } from '../i18n/i18n.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import type { AlertFormValues } from './alert-form-values.ts';
import { suggestAlertText } from './suggest-text.ts';
import type { Evaluation } from './use-alert-preview.ts';

type TextPath = `${'' | `translations.${Language}.`}${'title' | 'body'}`;
type AlertForm = UseFormReturn<AlertFormValues, unknown, ParsedAlertDraft>;

/**
 * Keeps each text field at its suggestion for `evaluation` until the editor changes it. The empty
 * fields of a stored alert stay empty. Returns a function that restores the suggestions, or
 * undefined while every field has its suggestion.
 */
export function useSuggestedText(
  { getValues, setValue, clearErrors, control }: AlertForm,
  evaluation: Evaluation | undefined,
  { startsBlank }: { readonly startsBlank: boolean },
): (() => void) | undefined {
  const { language: editorLanguage } = useFormatters();
  const network = useNetwork();
  useWatch({ control, name: ['title', 'body', 'translations'] });

  const suggestions = useMemo(() => {
    const texts = new Map<TextPath, string>();
    if (!evaluation || evaluation.scope.mode === 'notice') return texts;
    const addTexts = (prefix: '' | `translations.${Language}.`, language: Language): void => {
      const t = i18n.getFixedT(language);
      const { title, body } = suggestAlertText({ ...evaluation, t, language, network });
      texts.set(`${prefix}title`, title).set(`${prefix}body`, body);
    };
    const translations = getValues('translations');
    addTexts('', findOriginalLanguage(translations) ?? editorLanguage);
    for (const language of listLanguages(translations)) {
      addTexts(`translations.${language}.`, language);
    }
    return texts;
  }, [evaluation, network, editorLanguage, getValues]);

  const formerSuggestionsRef = useRef(new Map<TextPath, string>());
  useEffect(() => {
    const formerSuggestions = formerSuggestionsRef.current;
    for (const path of new Set([...formerSuggestions.keys(), ...suggestions.keys()])) {
      const suggestion = suggestions.get(path) ?? '';
      if (getValues(path) === (formerSuggestions.get(path) ?? (startsBlank ? '' : undefined))) {
        setValue(path, suggestion);
        clearErrors(path);
      }
      formerSuggestions.set(path, suggestion);
    }
  }, [suggestions, startsBlank, getValues, setValue, clearErrors]);

  if ([...suggestions].every(([path, text]) => getValues(path) === text)) return undefined;
  return () => {
    for (const [path, text] of suggestions) setValue(path, text, { shouldDirty: true });
  };
}
