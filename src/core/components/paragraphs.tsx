import type { ReactNode } from 'react';

import { AppText } from './app-text';

/** An editor's plain text, split at blank lines so that a screen reader moves by paragraph. */
export function Paragraphs({ text }: { readonly text: string }): ReactNode {
  return text
    .split(/\r?\n\s*\n/)
    .filter(Boolean)
    .map((paragraph, index) => (
      <AppText key={index} selectable>
        {paragraph}
      </AppText>
    ));
}
