import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { useCity } from '@/core/api/city-context';
import { useAppCore } from '@/core/app-core';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { useFormatters } from '@/core/i18n/use-formatters';

import { keepFirstOrder, replaceTaxiOrder } from '../../data/order-change';
import type { OrderDetails } from '../../data/taxi-requests';
import { useTaxiStore } from '../../data/taxi-store';
import { formatPhone } from '../../domain/taxi-form';
import { usePickupName } from '../use-pickup-name';

interface UnappliedOrderProps {
  readonly order: OrderDetails;
}

export function UnappliedOrderBanner({ order }: UnappliedOrderProps): ReactNode {
  const { t } = useFormatters();
  const { countryCode } = useCity();
  const { displayName } = usePickupName(order.pickup);
  const details = [displayName, formatPhone(order.phone, countryCode), order.note];
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('taxi.unapplied.title')}
      message={t('taxi.unapplied.message', { details: details.filter(Boolean).join(', ') })}
    />
  );
}

export function UnappliedOrderActions({
  order,
  onReplace,
}: UnappliedOrderProps & { readonly onReplace: (order: OrderDetails) => void }): ReactNode {
  const { t } = useFormatters();
  const core = useAppCore();
  const taxiStore = useTaxiStore();
  const [isBusy, setIsBusy] = useState(false);

  async function replaceOrder(): Promise<void> {
    onReplace(order);
    setIsBusy(true);
    const result = await replaceTaxiOrder({ core, taxiStore }, order);
    setIsBusy(false);
    if (result.isErr())
      core.showToast({ kind: 'error', message: t(`taxi.errors.${result.error}`) });
  }

  return (
    <>
      <Button
        title={t('taxi.unapplied.replace')}
        isBusy={isBusy}
        onPress={() => void replaceOrder()}
      />
      <Button
        variant="secondary"
        size="small"
        title={t('taxi.unapplied.keep')}
        onPress={() => void keepFirstOrder(taxiStore)}
      />
    </>
  );
}
