import { zodResolver } from '@hookform/resolvers/zod';
import { cardLookupRequestSchema } from '@ochava/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { unwrapResult } from '@/core/api/query-client';
import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { TextField } from '@/core/components/text-field';
import { useFormatters } from '@/core/i18n/use-formatters';

import { FoundCards } from './_found-cards';

export function FindCardsScreen(): ReactNode {
  const { t } = useFormatters();
  const { transitApi } = useAppCore();
  const router = useRouter();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cardLookupRequestSchema),
    defaultValues: { idNumber: '' },
  });
  const { field, fieldState } = useController({ control, name: 'idNumber' });
  const lookup = useMutation({
    mutationFn: (idNumber: string) => unwrapResult(transitApi.findCardsByIdNumber(idNumber)),
    // Drops the ID number from the mutation cache when the screen closes.
    gcTime: 0,
  });
  const findCards = handleSubmit(({ idNumber }) => lookup.mutate(idNumber));

  if (lookup.isSuccess && lookup.data.length > 0) {
    return (
      <FoundCards references={lookup.data} idNumber={lookup.variables} onBack={lookup.reset} />
    );
  }

  function getErrorMessage(): string | undefined {
    if (fieldState.invalid) return t('cards.errors.invalidIdNumber');
    if (lookup.isError) return t(lookup.error.messageKey);
    return lookup.isSuccess ? t('cards.errors.noCardsForId') : undefined;
  }

  return (
    <Screen
      title={t('cards.methods.find.title')}
      footer={
        <Button
          icon={Search}
          title={t('cards.find.search')}
          isBusy={lookup.isPending}
          onPress={() => void findCards()}
        />
      }
    >
      <TextField
        label={t('cards.find.idNumber')}
        helperText={t('cards.find.idNumberHelp')}
        error={getErrorMessage()}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          lookup.reset();
        }}
        onSubmitEditing={() => void findCards()}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
      />
      {lookup.isSuccess ? (
        <EmptyState
          isCompact
          icon={IdCard}
          tone="neutral"
          title={t('cards.find.noneTitle')}
          message={t('cards.find.noneMessage')}
          action={{
            title: t('cards.methods.type.title'),
            onPress: () => router.replace('/cards/number'),
          }}
        />
      ) : (
        <EmptyState
          isCompact
          icon={IdCard}
          title={t('cards.find.introTitle')}
          message={t('cards.find.introMessage')}
        />
      )}
    </Screen>
  );
}
