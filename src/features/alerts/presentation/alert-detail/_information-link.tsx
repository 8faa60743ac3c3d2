import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { useOpenLink } from '@/core/navigation/use-open-link';

export function InformationLink({ url }: { readonly url: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const title = t('alerts.detail.moreInformation');
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      title={title}
      label={`${title}. ${t('alerts.detail.moreInformationHint', { host: new URL(url).host })}`}
      onPress={() => void openLink(url)}
    />
  );
}
