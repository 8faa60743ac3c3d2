import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../errors/api-error';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  readonly error: ApiError;
  readonly onRetry: () => void;
  readonly message?: string;
  readonly isCompact?: boolean;
}

/** The state of a request that failed and has no cached data. */
export function ErrorState({ error, onRetry, message, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.kind === 'offline' ? WifiOff : CloudOff}
      tone="neutral"
      title={t(error.messageKey)}
      message={message ?? t(error.adviceKey)}
      action={{ title: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
