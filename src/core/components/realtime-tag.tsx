import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from './tag';

export function RealtimeTag({ isRealtime }: { readonly isRealtime: boolean }): ReactNode {
  const { t } = useTranslation();
  return isRealtime ? (
    <Tag icon={Radio} tone="primary" text={t('transit.realtime')} />
  ) : (
    <Tag icon={Clock} text={t('transit.scheduled')} />
  );
}
