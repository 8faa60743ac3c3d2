import type { ReactNode } from 'react';

import { Screen } from '@/core/components/screen';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';

import { AddCardMethods } from './_add-card-methods';

export function AddCardScreen(): ReactNode {
  const { t } = useFormatters();
  // Large text leaves out the illustration, so this heading would only repeat the screen's title.
  const heading = useIsLargeText() ? undefined : t('cards.methods.title');
  return (
    <Screen title={t('cards.addCard')}>
      <AddCardMethods title={heading} message={t('cards.methods.message')} />
    </Screen>
  );
}
