import type { ReactNode } from 'react';

import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

import { AddCardMethods } from './_add-card-methods';

export function AddCardScreen(): ReactNode {
  const { t } = useFormatters();
  return (
    <Screen title={t('cards.addCard')}>
      <AddCardMethods title={t('cards.methods.title')} message={t('cards.methods.message')} />
    </Screen>
  );
}
