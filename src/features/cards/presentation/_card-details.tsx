import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';

import type { Card } from '../domain/card';
import { formatCardNumber, maskCardNumber, spellDigits } from '../domain/number-format';
import { OwnerRow } from './_owner-row';

export function CardDetails({ card }: { readonly card: Card }): ReactNode {
  const { t } = useFormatters();
  const { number, lastFourDigits, ownerIdNumber } = card;
  return (
    <ListGroup>
      <ListRow
        icon={CreditCard}
        title={number === null ? maskCardNumber(lastFourDigits) : formatCardNumber(number)}
        subtitle={t('cards.form.number')}
        label={
          number === null
            ? t('cards.endingIn', { digits: spellDigits(lastFourDigits) })
            : `${t('cards.form.number')}, ${spellDigits(number)}`
        }
      />
      {ownerIdNumber !== null && <OwnerRow idNumber={ownerIdNumber} />}
    </ListGroup>
  );
}
