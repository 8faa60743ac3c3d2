import { useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

export function MissingCard(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  return (
    <Screen title={t('cards.title')}>
      <EmptyState
        icon={CreditCard}
        title={t('cards.edit.missingTitle')}
        message={t('cards.edit.missingMessage')}
        action={{ title: t('cards.title'), onPress: () => router.dismissTo('/cards') }}
      />
    </Screen>
  );
}
