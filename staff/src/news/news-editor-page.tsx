import { zodResolver } from '@hookform/resolvers/zod';
import { newsDraftSchema, type NewsItem, resolveEditorTime } from '@ochava/contract';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Navigate, useParams } from 'react-router';
import { z } from 'zod';

import { EditorForm } from '../components/editor-form.tsx';
import { TimeField } from '../components/fields.tsx';
import { QueryState } from '../components/query-state.tsx';
import { TitleAndTextFields } from '../components/translated-fields.tsx';
import { saveRecord } from '../core/api.ts';
import { toInputTime } from '../core/local-time.ts';
import { getEditableTranslations, omitBlankTranslations } from '../core/translations.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import { ArticlePreview } from './article-preview.tsx';
import { useNewsItems } from './news-query.ts';

/** `publishedAt` is a local time of the city, or empty for now. */
type NewsFormValues = Required<Omit<NewsItem, 'id'>>;

const BLANK_TEXT = { title: '', body: '' };

const newsFormSchema = z
  .custom<NewsFormValues>()
  .transform((values): unknown => ({
    ...values,
    translations: omitBlankTranslations(values.translations),
    publishedAt: values.publishedAt || undefined,
  }))
  .pipe(newsDraftSchema);

function NewsForm({ item }: { readonly item?: NewsItem }): ReactElement {
  const { t, language, timeZone } = useFormatters();
  const form = useForm({
    resolver: zodResolver(newsFormSchema),
    defaultValues: {
      title: item?.title ?? '',
      body: item?.body ?? '',
      translations: getEditableTranslations(item && { ...item.translations }, BLANK_TEXT, language),
      publishedAt: toInputTime(item?.publishedAt, timeZone),
    },
  });
  const [title, body, publishedAt] = useWatch({
    control: form.control,
    name: ['title', 'body', 'publishedAt'],
  });
  return (
    <EditorForm
      form={form}
      collection="news"
      title={t(item ? 'news.edit' : 'news.new')}
      isNew={!item}
      onSave={(draft) =>
        saveRecord('/admin/news', item?.id, {
          ...draft,
          publishedAt: draft.publishedAt ?? (item && new Date().toISOString()),
        })
      }
      aside={
        <ArticlePreview
          {...{ title, body }}
          publishedAt={publishedAt ? resolveEditorTime(publishedAt, timeZone) : new Date()}
        />
      }
    >
      <TitleAndTextFields textName="body" textLabel={t('news.body')} />
      <TimeField
        name="publishedAt"
        label={t('news.publishedAt')}
        hint={t('common.emptyMeansNow')}
      />
    </EditorForm>
  );
}

export function NewsEditorPage(): ReactNode {
  const { id } = useParams();
  const query = useNewsItems();
  if (!id) return <NewsForm />;
  return (
    <QueryState query={query}>
      {(items) => {
        const item = items.find((candidate) => candidate.id === id);
        return item ? <NewsForm key={id} item={item} /> : <Navigate to="/news" replace />;
      }}
    </QueryState>
  );
}
