import { zodResolver } from '@hookform/resolvers/zod';
import { type TaxiRequest, type TaxiUpdate, taxiUpdateSchema } from '@ochava/contract';
import { useMutation } from '@tanstack/react-query';
import { Ban, MapPinCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../components/banner.tsx';
import { ConfirmButton } from '../components/confirm-dialog.tsx';
import { RequestErrorContext, TextField } from '../components/fields.tsx';
import { describeError } from '../i18n/describe-error.ts';
import { updateTaxiRequest } from './taxi-queue.ts';

const plateSchema = taxiUpdateSchema.shape.plate.unwrap();
const etaSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(taxiUpdateSchema.shape.etaMin.unwrap());

const assignmentSchema = z.object({ plate: plateSchema, etaMin: etaSchema });
/** An empty `etaMin` is omitted, because each one that is sent restarts the rider's countdown. */
const correctionSchema = z.object({
  plate: plateSchema,
  etaMin: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(etaSchema.optional()),
});

export function TaxiRequestForm({ request }: { readonly request: TaxiRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, status, plate } = request;
  const isAssigned = status === 'assigned';
  const form = useForm({
    resolver: zodResolver(isAssigned ? correctionSchema : assignmentSchema),
    values: { plate: plate ?? '', etaMin: '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (update: TaxiUpdate) => updateTaxiRequest(id, update),
    onSuccess: () => form.resetField('etaMin'),
  });
  const submitForm = form.handleSubmit((assignment) =>
    mutate(isAssigned ? assignment : { ...assignment, status: 'assigned' }),
  );
  return (
    <FormProvider {...form}>
      <RequestErrorContext value={error}>
        <form className="stack" onSubmit={submitForm}>
          <div className="columns">
            <TextField name="plate" label={t('dispatch.plate')} autoCapitalize="characters" />
            <TextField
              name="etaMin"
              label={t('dispatch.eta')}
              hint={isAssigned ? t('dispatch.etaHint') : undefined}
              inputMode="numeric"
            />
          </div>
          {error && <Banner tone="danger">{describeError(t, error)}</Banner>}
          <div className="row">
            <button className={isAssigned ? 'button' : 'button primary grow'} aria-busy={isPending}>
              {t(isAssigned ? 'dispatch.update' : 'dispatch.assign')}
            </button>
            {isAssigned && (
              <button
                type="button"
                className="button primary grow"
                onClick={() => mutate({ status: 'arrived' })}
              >
                <MapPinCheck /> {t('dispatch.arrive')}
              </button>
            )}
            <ConfirmButton
              icon={Ban}
              actionLabel={t('dispatch.fail')}
              question={t('dispatch.failQuestion')}
              message={t('dispatch.failMessage')}
              onConfirm={() => updateTaxiRequest(id, { status: 'failed' })}
            />
          </div>
        </form>
      </RequestErrorContext>
    </FormProvider>
  );
}
