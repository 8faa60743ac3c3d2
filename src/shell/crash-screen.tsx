import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/core/api/connectivity';
import { useAppCore } from '@/core/app-core';
import { EmptyState } from '@/core/components/empty-state';

import { CenteredPage } from './centered-page';
import { SystemChrome } from './system-chrome';

/**
 * The error boundary's screen. While online, a retry clears the cached server data, which may have
 * caused the error, and keeps the persisted stores.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { cacheStorage, queryClient, DisplayMetricsProvider } = useAppCore();
  const isOnline = useIsOnline();

  async function restartApp(): Promise<void> {
    queryClient.clear();
    await cacheStorage.clearCache().finally(retry);
  }

  return (
    <DisplayMetricsProvider>
      <CenteredPage>
        <SystemChrome />
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
          action={{
            title: t('common.retry'),
            icon: RefreshCw,
            onPress: () => void (isOnline ? restartApp() : retry()),
          }}
        />
      </CenteredPage>
    </DisplayMetricsProvider>
  );
}
