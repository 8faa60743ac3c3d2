import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';

/** Calls the city's taxi service. It renders nothing in a city without a `taxiPhone`. */
export function CallButton(): ReactNode {
  const { t } = useFormatters();
  const { showToast } = useAppCore();
  const { taxiPhone: phone } = useCity();
  const isLargeText = useIsLargeText();
  if (!phone) return null;

  const startCall = (): Promise<void> =>
    Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
      showToast({ kind: 'error', message: t('taxi.cannotCall', { phone }) }),
    );
  return (
    <Button
      icon={Phone}
      variant="secondary"
      size="small"
      title={isLargeText ? t('taxi.callShort') : t('taxi.call', { phone })}
      label={t('taxi.call', { phone })}
      onPress={() => void startCall()}
    />
  );
}
