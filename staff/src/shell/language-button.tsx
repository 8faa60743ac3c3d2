import { languageSchema } from '@ochava/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOtherLanguage } from '../core/translations.ts';
import { LANGUAGE_NAMES, selectLanguage } from '../i18n/i18n.ts';

export function LanguageButton(): ReactElement {
  const language = getOtherLanguage(languageSchema.parse(useTranslation().i18n.language));
  return (
    <button type="button" className="link" lang={language} onClick={() => selectLanguage(language)}>
      {LANGUAGE_NAMES[language]}
    </button>
  );
}
