import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AlertCreation,
  type AlertPreview,
  type AlertUpdate,
  type EditableAlert,
  editableAlertSchema,
  type ParsedAlertDraft,
} from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { Sparkles } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';

import { Banner } from '../components/banner.tsx';
import { EditorForm } from '../components/editor-form.tsx';
import { QueryState } from '../components/query-state.tsx';
import { TitleAndTextFields } from '../components/translated-fields.tsx';
import { ApiError } from '../core/api.ts';
import { EDITED_RECORD_OPTIONS, getResourceQuery } from '../core/queries.ts';
import { useRecordSaving } from '../core/use-record-saving.ts';
import { describeError } from '../i18n/describe-error.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import { AlertEditorMap } from './alert-editor-map.tsx';
import {
  alertFormSchema,
  type AlertFormValues,
  createAlertFormValues,
} from './alert-form-values.ts';
import { AlertSummary } from './alert-summary.tsx';
import { ScheduleFields } from './schedule-fields.tsx';
import { ScopeFields } from './scope-fields.tsx';
import { useAlertPreview } from './use-alert-preview.ts';
import { useScopeEditor } from './use-scope-editor.ts';
import { useSuggestedText } from './use-suggested-text.ts';

function RiderPreview({ preview }: { readonly preview: AlertPreview }): ReactElement {
  const { t } = useFormatters();
  const { control } = useFormContext<AlertFormValues>();
  const [scope, title, start, end, isRecurring, recurrence] = useWatch({
    control,
    name: ['scope', 'title', 'start', 'end', 'isRecurring', 'recurrence'],
  });
  return (
    <section className="rider-preview" aria-label={t('common.ridersWillSee')}>
      <span className="label">{t('common.ridersWillSee')}</span>
      <AlertSummary
        {...{ scope, title, start, end }}
        recurrence={isRecurring ? recurrence : null}
        lineIds={preview.lineIds}
        segments={preview.affectedSegments}
      />
    </section>
  );
}

interface AlertFormProps {
  readonly alert?: EditableAlert;
  /** True if `alert` is only the model of a new alert. */
  readonly isCopy?: boolean;
}

function AlertForm({ alert, isCopy }: AlertFormProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const storedAlert = isCopy ? undefined : alert;
  const form = useForm({
    resolver: zodResolver(alertFormSchema),
    defaultValues: {
      ...createAlertFormValues(alert, formatters),
      ...(isCopy && { start: '', end: '', activePeriods: [] }),
    },
  });
  const scope = useWatch({ control: form.control, name: 'scope' });
  const { evaluation, error, isLoading, retry } = useAlertPreview(scope);
  const editor = useScopeEditor({
    scope,
    preview: evaluation?.preview,
    getScope: () => form.getValues('scope'),
    setScope: (newScope) => {
      form.clearErrors();
      form.setValue('scope', newScope, { shouldDirty: true });
    },
  });
  const restoreSuggestion = useSuggestedText(form, evaluation, { startsBlank: !alert });
  const { saveDraft, newerRecord } = useRecordSaving({
    path: '/admin/alerts',
    schema: editableAlertSchema,
    storedRecord: storedAlert,
    buildCreation: (draft: ParsedAlertDraft, id): AlertCreation => ({ ...draft, id }),
    buildUpdate: (draft, version): AlertUpdate => ({
      ...draft,
      start: draft.start ?? new Date().toISOString(),
      version,
      keepTranslations: true,
    }),
  });
  const isFieldError = error instanceof ApiError && error.field !== undefined;

  return (
    <EditorForm
      form={form}
      collection="alerts"
      title={t(storedAlert ? 'alerts.edit' : 'alerts.new')}
      isNew={!storedAlert}
      isBusy={isLoading}
      onSave={saveDraft}
      previewError={error}
      aside={<AlertEditorMap editor={editor} />}
      newerVersion={newerRecord && { title: newerRecord.title, text: newerRecord.body }}
    >
      <ScopeFields editor={editor} />
      {error && !isFieldError && (
        <Banner tone="danger">
          {t('alerts.previewFailed')} {describeError(t, error)}{' '}
          <button type="button" className="link" onClick={retry}>
            {t('common.retry')}
          </button>
        </Banner>
      )}
      <ScheduleFields />
      <TitleAndTextFields textName="body" textLabel={t('alerts.message')} />
      {restoreSuggestion && (
        <button type="button" className="chip" onClick={restoreSuggestion}>
          <Sparkles /> {t('alerts.useSuggestion')}
        </button>
      )}
      {evaluation && <RiderPreview preview={evaluation.preview} />}
    </EditorForm>
  );
}

export function AlertEditorPage({ isCopy }: { readonly isCopy?: boolean }): ReactNode {
  const { id } = useParams();
  const query = useQuery({
    ...getResourceQuery(`/admin/alerts/${id}`, editableAlertSchema),
    ...EDITED_RECORD_OPTIONS,
    enabled: Boolean(id),
  });
  if (!id) return <AlertForm />;
  return (
    <QueryState query={query}>
      {(alert) => <AlertForm key={id} alert={alert} isCopy={isCopy} />}
    </QueryState>
  );
}
