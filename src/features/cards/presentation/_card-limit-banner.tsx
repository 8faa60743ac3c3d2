import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';

import { MAX_CARD_COUNT } from '../domain/card';

export function CardLimitBanner(): ReactNode {
  const { t } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon={Info}
      title={t('cards.limit.title', { count: MAX_CARD_COUNT })}
      message={t('cards.limit.message')}
    />
  );
}
