import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';

import { spellDigits } from '../domain/number-format';

const VISIBLE_DIGIT_COUNT = 3;

/** Shows and speaks only the last digits of an ID number. */
export function OwnerRow({ idNumber }: { readonly idNumber: string }): ReactNode {
  const { t } = useFormatters();
  const visibleDigits = idNumber.slice(-VISIBLE_DIGIT_COUNT);
  return (
    <ListRow
      icon={IdCard}
      tone="accent"
      title={visibleDigits.padStart(idNumber.length, '•')}
      subtitle={t('cards.edit.owner')}
      label={t('cards.edit.spokenOwner', { digits: spellDigits(visibleDigits) })}
    />
  );
}
