import { isTaxiStatusOpen, type TaxiStatus } from '@ochava/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { useFormatters } from '@/core/i18n/use-formatters';

import { cancelTaxi } from '../../data/taxi-requests';
import { useTaxiStore } from '../../data/taxi-store';

function CancelButton(): ReactNode {
  const { t } = useFormatters();
  const core = useAppCore();
  const taxiStore = useTaxiStore();
  const [isBusy, setIsBusy] = useState(false);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await core.requestConfirmation({
      title: t('taxi.cancel.title'),
      message: t('taxi.cancel.message'),
      confirmTitle: t('taxi.cancel.confirm'),
      cancelTitle: t('taxi.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsBusy(true);
    const result = await cancelTaxi({ core, taxiStore });
    setIsBusy(false);
    if (result.isErr())
      core.showToast({ kind: 'error', message: t(`taxi.errors.${result.error}`) });
  }

  return (
    <Button
      variant="danger"
      title={t('taxi.cancel.action')}
      isBusy={isBusy}
      onPress={() => void confirmCancellation()}
    />
  );
}

export interface StatusActionHandlers {
  readonly onRequestAgain: () => void;
  readonly onDone: () => void;
}

export function StatusActions({
  status,
  onRequestAgain,
  onDone,
}: StatusActionHandlers & { readonly status: TaxiStatus }): ReactNode {
  const { t } = useFormatters();
  if (isTaxiStatusOpen(status)) return <CancelButton />;
  if (status === 'arrived')
    return <Button icon={Check} title={t('common.done')} onPress={onDone} />;
  return (
    <>
      <Button icon={CarTaxiFront} title={t('taxi.requestAgain')} onPress={onRequestAgain} />
      <Button variant="secondary" size="small" title={t('common.done')} onPress={onDone} />
    </>
  );
}
