import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, type UseControllerReturn, useForm } from 'react-hook-form';

import { useAppCore } from '@/core/app-core';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useCardStore } from '../data/card-store';
import { type LinkByNumberError, linkCardByNumber } from '../data/link-cards';
import { type NewCardForm, newCardFormSchema } from '../domain/card-forms';
import { isCardLinked } from '../domain/card-rules';
import { formatCardNumber, formatTypedNumber } from '../domain/number-format';
import { useFormExit } from './use-form-exit';

export interface NewCardFormState {
  readonly number: string;
  readonly numberError: LinkByNumberError | 'invalidNumber' | null;
  readonly isNumberScanned: boolean;
  readonly alias: UseControllerReturn<NewCardForm, 'alias'>;
  readonly isBusy: boolean;
  readonly setTypedNumber: (text: string) => void;
  readonly regroupNumber: () => void;
  readonly setScannedNumber: (number: string) => void;
  readonly submitForm: (options?: { readonly isUnknownCardAllowed: boolean }) => void;
}

export function useNewCardForm(): NewCardFormState {
  const { t } = useFormatters();
  const core = useAppCore();
  const cardStore = useCardStore();
  const [linkError, setLinkError] = useState<LinkByNumberError | null>(null);
  const [isNumberScanned, setIsNumberScanned] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(newCardFormSchema),
    defaultValues: { number: '', alias: '' },
  });
  const { field, fieldState } = useController({ control, name: 'number' });
  const { finishForm, isDiscarded } = useFormExit(formState.isDirty);
  const isBusy = formState.isSubmitting;

  return {
    number: field.value,
    numberError: fieldState.invalid ? 'invalidNumber' : linkError,
    isNumberScanned,
    alias: useController({ control, name: 'alias' }),
    isBusy,
    setTypedNumber(text) {
      field.onChange(formatTypedNumber(field.value, text));
      setIsNumberScanned(false);
      setLinkError(null);
    },
    regroupNumber: () => field.onChange(formatCardNumber(field.value)),
    setScannedNumber(number) {
      field.onChange(formatCardNumber(number));
      setIsNumberScanned(true);
      setLinkError(
        isCardLinked(cardStore.getState().cards, { number, cardToken: null }) ? 'duplicate' : null,
      );
    },
    submitForm(options = { isUnknownCardAllowed: false }) {
      if (isBusy) return;
      void handleSubmit(async (values) => {
        const result = await linkCardByNumber(
          { ...core, cardStore },
          { ...values, ...options, isDiscarded },
        );
        result.match(
          (isSaved) => finishForm({ isSaved, message: t('cards.form.added', { count: 1 }) }),
          setLinkError,
        );
      })();
    },
  };
}
