import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';

export function InformationLink({ url }: { readonly url: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useAppCore();
  const title = t('alerts.detail.moreInformation');
  const openLink = (): Promise<void> =>
    Linking.openURL(url).catch(() =>
      showToast({ kind: 'error', message: t('alerts.detail.linkFailed') }),
    );
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      title={title}
      label={`${title}. ${t('alerts.detail.moreInformationHint', { host: new URL(url).host })}`}
      onPress={() => void openLink()}
    />
  );
}
