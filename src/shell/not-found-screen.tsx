import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('errors.notFoundTitle')}>
      <EmptyState
        icon={Signpost}
        title={t('errors.notFoundHeading')}
        message={t('errors.notFoundMessage')}
        action={{ title: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
