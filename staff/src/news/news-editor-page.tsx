import { zodResolver } from '@hookform/resolvers/zod';
import {
  type EditableNewsItem,
  editableNewsItemSchema,
  type NewsDraft,
  newsDraftSchema,
  type NewsItem,
  resolveEditorTime,
} from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { z } from 'zod';

import { EditorForm } from '../components/editor-form.tsx';
import { TimeField } from '../components/fields.tsx';
import { QueryState } from '../components/query-state.tsx';
import { TitleAndTextFields } from '../components/translated-fields.tsx';
import { toInputTime } from '../core/local-time.ts';
import { EDITED_RECORD_OPTIONS, getResourceQuery } from '../core/queries.ts';
import { getEditableTranslations, omitBlankTranslations } from '../core/translations.ts';
import { useRecordSaving } from '../core/use-record-saving.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import { ArticlePreview } from './article-preview.tsx';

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

function NewsForm({ item }: { readonly item?: EditableNewsItem }): ReactElement {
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
  const { saveDraft, newerRecord } = useRecordSaving({
    path: '/admin/news',
    schema: editableNewsItemSchema,
    storedRecord: item,
    buildCreation: (draft: NewsDraft, newId): NewsDraft => ({ ...draft, newId }),
    buildUpdate: (draft, version): NewsDraft => ({
      ...draft,
      publishedAt: draft.publishedAt ?? new Date().toISOString(),
      version,
    }),
  });
  return (
    <EditorForm
      form={form}
      collection="news"
      title={t(item ? 'news.edit' : 'news.new')}
      isNew={!item}
      onSave={saveDraft}
      newerVersion={newerRecord && { title: newerRecord.title, text: newerRecord.body }}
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
  const query = useQuery({
    ...getResourceQuery(`/admin/news/${id}`, editableNewsItemSchema),
    ...EDITED_RECORD_OPTIONS,
    enabled: Boolean(id),
  });
  if (!id) return <NewsForm />;
  return <QueryState query={query}>{(item) => <NewsForm key={id} item={item} />}</QueryState>;
}
