import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { useAppCore } from '@/core/app-core';
import { announceText } from '@/core/speech/speak-text';
import { useAlarmService } from '@/features/alarms/data/alarm-service';

import { findUnappliedOrder } from '../../data/order-change';
import { orderTaxi, type TaxiError } from '../../data/taxi-requests';
import { type Pickup, useTaxiStore } from '../../data/taxi-store';
import { createTaxiFormSchema, formatPhone, type TaxiForm } from '../../domain/taxi-form';

type OrderError = TaxiError | 'pickupRequired';

interface OrderForm {
  readonly control: Control<TaxiForm>;
  readonly error: OrderError | null;
  readonly isDirty: boolean;
  readonly isSubmitting: boolean;
  readonly clearError: () => void;
  readonly submitOrder: (pickup: Pickup | null) => void;
}

export function useOrderForm(defaultNote: string): OrderForm {
  const core = useAppCore();
  const taxiStore = useTaxiStore();
  const { permissions } = useAlarmService();
  const { countryCode } = useCity();
  const [error, setError] = useState<OrderError | null>(null);
  const deviceRegion = getLocales()[0].regionCode ?? countryCode;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTaxiFormSchema([countryCode, deviceRegion])),
    defaultValues: {
      phone: formatPhone(taxiStore.getState().phone ?? '', countryCode),
      note: defaultNote,
    },
  });

  function submitOrder(pickup: Pickup | null): void {
    setError(pickup ? null : 'pickupRequired');
    if (!pickup) return;
    void handleSubmit(async (values) => {
      Keyboard.dismiss();
      const result = await orderTaxi({ core, taxiStore }, { ...values, pickup });
      if (result.isErr()) return setError(result.error);
      if (findUnappliedOrder(taxiStore.getState()))
        announceText(core, core.i18n.t('taxi.unapplied.spoken'), 'reply');
      void permissions.requestNotificationPermissions();
    })();
  }

  const { isDirty, isSubmitting } = formState;
  return { control, error, isDirty, isSubmitting, clearError: () => setError(null), submitOrder };
}
