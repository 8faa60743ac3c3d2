import { zodResolver } from '@hookform/resolvers/zod';
import { CARD_NUMBER_LENGTH } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

import { getCardName } from '../data/balance-messages';
import { unlinkCard, updateCard, useCards, useCardStore } from '../data/card-store';
import type { Card } from '../domain/card';
import { editCardFormSchema } from '../domain/card-forms';
import { getCardGradient } from '../domain/card-gradient';
import { findMainCard } from '../domain/card-rules';
import { AliasField } from './_alias-field';
import { CardDetails } from './_card-details';
import { CardPreview } from './_card-preview';
import { FareTypeField } from './_fare-type-field';
import { MainCardField } from './_main-card-field';
import { MissingCard } from './_missing-card';
import { useFormExit } from './use-form-exit';

function EditCardForm({ card }: { readonly card: Card }): ReactNode {
  const { t } = useFormatters();
  const cardStore = useCardStore();
  const { requestConfirmation } = useAppCore();
  const cards = useCards();
  const [wasMain] = useState(findMainCard(cards)?.id === card.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(editCardFormSchema),
    defaultValues: {
      alias: card.alias,
      fareId: card.fareId,
      isMain: wasMain,
    },
  });
  const { field, fieldState } = useController({ control, name: 'alias' });
  const fareField = useController({ control, name: 'fareId' }).field;
  const mainField = useController({ control, name: 'isMain' }).field;
  const { isDirty } = formState;
  const { finishForm } = useFormExit(isDirty);

  const saveCard = handleSubmit(async (change) => {
    finishForm({
      isSaved: isDirty && (await updateCard(cardStore, card.id, change)),
      message: t('cards.edit.saved'),
      href: { pathname: '/cards/[id]', params: { id: card.id } },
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
    finishForm({
      isSaved: await unlinkCard(cardStore, card.id),
      message: t('cards.edit.unlinked'),
    });
  }

  return (
    <Screen
      title={t('cards.edit.title')}
      footer={<Button title={t('common.save')} onPress={() => void saveCard()} />}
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
        onSubmitEditing={() => void saveCard()}
      />
      <FareTypeField fareId={fareField.value} onChange={fareField.onChange} />
      {cards.length > 1 && (
        <MainCardField wasMain={wasMain} isMain={mainField.value} onChange={mainField.onChange} />
      )}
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
  const { id } = useLocalSearchParams<{ id: string }>();
  const cardStore = useCardStore();
  // The card is read once, so that it stays rendered during the exit animation after it is
  // unlinked.
  const [card] = useState(() =>
    cardStore.getState().cards.find((linkedCard) => linkedCard.id === id),
  );

  return card ? <EditCardForm card={card} /> : <MissingCard />;
}
