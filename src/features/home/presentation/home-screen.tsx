import type { ReactNode } from 'react';

import { LogoMark } from '@/core/components/logo-mark';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

export function HomeScreen(): ReactNode {
  const { t } = useFormatters();
  return <Screen title={t('common.appName')} leading={<LogoMark size={28} />} />;
}
