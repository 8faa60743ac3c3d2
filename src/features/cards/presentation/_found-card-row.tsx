import type { CardReference } from '@ochava/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';

import { maskCardNumber, spellDigits } from '../domain/number-format';
import { SelectionMark } from './_selection-mark';

interface LinkedCardRowProps {
  readonly reference: CardReference;
}

export function LinkedCardRow({ reference: { lastFourDigits } }: LinkedCardRowProps): ReactNode {
  const { t } = useFormatters();
  const status = t('cards.find.alreadyLinked');
  return (
    <ListRow
      icon={CreditCard}
      tone="neutral"
      title={maskCardNumber(lastFourDigits)}
      trailing={<Tag icon={Link} text={status} />}
      label={`${t('cards.endingIn', { digits: spellDigits(lastFourDigits) })}, ${status}`}
    />
  );
}

interface FoundCardRowProps extends LinkedCardRowProps {
  readonly isSelected: boolean;
  readonly hasFreeSlot: boolean;
  readonly onPress: () => void;
}

export function FoundCardRow({
  reference: { lastFourDigits },
  isSelected,
  hasFreeSlot,
  onPress,
}: FoundCardRowProps): ReactNode {
  const { t } = useFormatters();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelected && !hasFreeSlot}
      icon={CreditCard}
      title={maskCardNumber(lastFourDigits)}
      trailing={<SelectionMark isSelected={isSelected} />}
      label={t('cards.endingIn', { digits: spellDigits(lastFourDigits) })}
      onPress={onPress}
    />
  );
}
