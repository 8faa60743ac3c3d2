import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/core/components/button';

export function InformationLink({ url }: { readonly url: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('alerts.detail.moreInformation');
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      title={title}
      label={`${title}. ${t('alerts.detail.moreInformationHint', { host: new URL(url).host })}`}
      onPress={() => void Linking.openURL(url)}
    />
  );
}
