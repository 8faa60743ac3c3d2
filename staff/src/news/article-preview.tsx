import type { ReactElement } from 'react';

import { useFormatters } from '../i18n/use-formatters.ts';

interface ArticlePreviewProps {
  readonly title: string;
  readonly body: string;
  readonly publishedAt: string | Date;
}

export function ArticlePreview({ title, body, publishedAt }: ArticlePreviewProps): ReactElement {
  const { t, formatDate } = useFormatters();
  return (
    <aside className="article-pane" aria-label={t('common.ridersWillSee')}>
      <span className="label">{t('common.ridersWillSee')}</span>
      <article className="stack">
        <span className="caption">{formatDate(publishedAt)}</span>
        <h2 className={title ? undefined : 'secondary'}>{title || t('common.title')}</h2>
        <p className="plain-text">{body}</p>
      </article>
    </aside>
  );
}
