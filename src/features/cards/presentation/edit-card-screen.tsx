import { zodResolver } from '@hookform/resolvers/zod';
import { CARD_NUMBER_LENGTH } from '@ochava/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

import { getCardName } from '../data/balance-messages';
import { unlinkCard, updateCard, useCardStore } from '../data/card-store';
import type { Card } from '../domain/card';
import { aliasFormSchema } from '../domain/card-forms';
import { getCardGradient } from '../domain/card-gradient';
import { AliasField } from './_alias-field';
import { CardDetails } from './_card-details';
import { CardPreview } from './_card-preview';
import { useReturnToCards } from './use-return-to-cards';

function EditCardForm({ card }: { readonly card: Card }): ReactNode {
  const { t } = useFormatters();
  const cardStore = useCardStore();
  const { requestConfirmation } = useAppCore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(aliasFormSchema),
    defaultValues: { alias: card.alias },
  });
  const { field, fieldState } = useController({ control, name: 'alias' });
  const returnToCards = useReturnToCards(fieldState.isDirty);

  const saveAlias = handleSubmit(async (change) => {
    returnToCards({
      isSaved: await updateCard(cardStore, card.id, change),
      message: t('cards.edit.saved'),
    });
  });

  async function handleUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cards.edit.unlinkTitle', { name: getCardName(t, card) }),
      message: t('cards.edit.unlinkMessage'),
      confirmTitle: t('cards.edit.unlinkConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    returnToCards({
      isSaved: await unlinkCard(cardStore, card.id),
      message: t('cards.edit.unlinked'),
    });
  }

  return (
    <Screen
      title={t('cards.edit.title')}
      footer={<Button title={t('common.save')} onPress={() => void saveAlias()} />}
    >
      <CardPreview
        name={getCardName(t, { ...card, alias: field.value.trim() })}
        digits={card.lastFourDigits.padStart(CARD_NUMBER_LENGTH, '•')}
        gradient={getCardGradient(card)}
      />
      <AliasField
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onSubmitEditing={() => void saveAlias()}
      />
      <CardDetails card={card} />
      <Button
        icon={Unlink}
        variant="danger"
        title={t('cards.edit.unlink')}
        onPress={() => void handleUnlink()}
      />
    </Screen>
  );
}

export function EditCardScreen(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const cardStore = useCardStore();
  // The card is read once, so that it stays rendered during the exit animation after it is
  // unlinked.
  const [card] = useState(() =>
    cardStore.getState().cards.find((linkedCard) => linkedCard.id === id),
  );

  if (card) return <EditCardForm card={card} />;
  return (
    <Screen title={t('cards.edit.title')}>
      <EmptyState
        icon={CreditCard}
        title={t('cards.edit.missingTitle')}
        message={t('cards.edit.missingMessage')}
        action={{ title: t('cards.title'), onPress: () => router.dismissTo('/cards') }}
      />
    </Screen>
  );
}
