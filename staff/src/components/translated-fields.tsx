import { type Language, languageSchema } from '@ochava/contract';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findOriginalLanguage, listLanguages } from '../core/translations.ts';
import { LANGUAGE_NAMES } from '../i18n/i18n.ts';
import { Banner } from './banner.tsx';
import { TextAreaField, TextField } from './fields.tsx';

interface TextVersion {
  /** Maps a field of the record to its path in this version. */
  readonly getPath: (fieldName: string) => string;
  readonly getLabel: (label: string) => string;
  readonly lang?: Language;
}

/** Renders `children` for the record's own text and for each of the form's `translations`. */
export function TranslatedFields({
  children,
}: {
  readonly children: (version: TextVersion) => ReactNode;
}): ReactElement {
  const translations = useFormContext().getValues('translations');
  const createVersion = (pathPrefix: string, lang: Language | undefined): TextVersion => ({
    getPath: (fieldName) => `${pathPrefix}${fieldName}`,
    getLabel: (label) => (lang ? `${label} · ${LANGUAGE_NAMES[lang]}` : label),
    lang,
  });
  return (
    <>
      {children(createVersion('', findOriginalLanguage(translations)))}
      {listLanguages(translations).map((language) => (
        <Fragment key={language}>
          {children(createVersion(`translations.${language}.`, language))}
        </Fragment>
      ))}
    </>
  );
}

interface TitleAndTextFieldsProps {
  readonly textName: 'body' | 'description';
  readonly textLabel: string;
}

/** Warns while the editor has typed in an original field but not in its existing translation. */
export function TitleAndTextFields({ textName, textLabel }: TitleAndTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const [typedPaths, setTypedPaths] = useState<ReadonlySet<string>>(new Set());
  const hasStaleTranslation = ['title', textName]
    .filter((name) => typedPaths.has(name))
    .flatMap((name) => languageSchema.options.map((language) => `translations.${language}.${name}`))
    .some((path) => getValues(path) && !typedPaths.has(path));
  return (
    <div
      className="stack"
      onInput={({ target }) => {
        const { name } = target as HTMLInputElement;
        if (!typedPaths.has(name)) setTypedPaths(new Set([...typedPaths, name]));
      }}
    >
      <TranslatedFields>
        {({ getPath, getLabel, lang }) => (
          <>
            <TextField name={getPath('title')} label={getLabel(t('common.title'))} lang={lang} />
            <TextAreaField name={getPath(textName)} label={getLabel(textLabel)} lang={lang} />
            {hasStaleTranslation && getPath(textName) === textName && (
              <Banner tone="warning">{t('common.staleTranslation')}</Banner>
            )}
          </>
        )}
      </TranslatedFields>
    </div>
  );
}
