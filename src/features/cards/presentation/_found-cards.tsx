import type { CardReference } from '@ochava/contract';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAppCore } from '@/core/app-core';
import { BackButton } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { ListGroup } from '@/core/components/list-group';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useCardStore } from '../data/card-store';
import { linkFoundCards } from '../data/link-cards';
import { countFreeSlots, isCardLinked } from '../domain/card-rules';
import { CardLimitBanner } from './_card-limit-banner';
import { FoundCardRow, LinkedCardRow } from './_found-card-row';
import { OwnerRow } from './_owner-row';
import { useFormExit } from './use-form-exit';

interface FoundCardsProps {
  readonly references: readonly CardReference[];
  readonly idNumber: string;
  readonly onBack: () => void;
}

export function FoundCards({ references, idNumber, onBack }: FoundCardsProps): ReactNode {
  const { t } = useFormatters();
  const core = useAppCore();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const cardStore = useCardStore();
  const { finishForm } = useFormExit();
  // The cards are read once, so that the rows do not change during the exit animation.
  const [{ cards }] = useState(cardStore.getState);
  const freeSlotCount = countFreeSlots(cards);
  const unlinkedReferences = references.filter(
    ({ cardToken }) => !isCardLinked(cards, { number: null, cardToken }),
  );
  const [selection, setSelection] = useState(unlinkedReferences.slice(0, freeSlotCount));
  const [isLinking, setIsLinking] = useState(false);
  const count = selection.length;
  const canLinkCards = unlinkedReferences.length > 0 && freeSlotCount > 0;

  function toggleCard(reference: CardReference): void {
    setSelection(
      selection.includes(reference)
        ? selection.filter((selected) => selected !== reference)
        : [...selection, reference],
    );
  }

  async function linkSelection(): Promise<void> {
    setIsLinking(true);
    const result = await linkFoundCards({ ...core, cardStore }, selection, idNumber);
    if (result.isErr())
      core.showToast({ kind: 'error', message: t(`cards.errors.${result.error}`) });
    finishForm({ isSaved: result.unwrapOr(false), message: t('cards.form.added', { count }) });
  }

  return (
    <Screen
      title={t('cards.find.found', { count: references.length })}
      leading={<BackButton onPress={onBack} />}
      footer={
        canLinkCards ? (
          <Button
            title={count > 0 ? t('cards.find.link', { count }) : t('cards.find.selectCards')}
            disabled={count === 0}
            isBusy={isLinking}
            onPress={() => void linkSelection()}
          />
        ) : (
          <Button title={t('common.done')} onPress={() => router.dismissTo('/cards')} />
        )
      }
    >
      {!isLargeText && (
        <ListGroup>
          <OwnerRow idNumber={idNumber} />
        </ListGroup>
      )}
      {canLinkCards && <SectionHeading title={t('cards.find.choose')} />}
      {unlinkedReferences.length > freeSlotCount && <CardLimitBanner />}
      <ListGroup>
        {references.map((reference) =>
          unlinkedReferences.includes(reference) ? (
            <FoundCardRow
              key={reference.cardToken}
              reference={reference}
              isSelected={selection.includes(reference)}
              hasFreeSlot={count < freeSlotCount}
              onPress={() => toggleCard(reference)}
            />
          ) : (
            <LinkedCardRow key={reference.cardToken} reference={reference} />
          ),
        )}
      </ListGroup>
    </Screen>
  );
}
