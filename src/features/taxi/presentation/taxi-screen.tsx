import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useGoBack } from '@/core/navigation/use-go-back';

import { findUnappliedOrder } from '../data/order-change';
import { dismissTaxiRequest, isFailureUnconfirmed } from '../data/taxi-requests';
import { useTaxiStore } from '../data/taxi-store';
import { TaxiOrder, type TaxiOrderDefaults } from './order';
import { TaxiStatusView } from './status';

export function TaxiScreen(): ReactNode {
  const taxiStore = useTaxiStore();
  const goBack = useGoBack();
  const state = useStore(taxiStore);
  const { request, pickup: orderedPickup } = state;
  const [defaults, setDefaults] = useState<TaxiOrderDefaults>({ pickup: null, note: '' });
  if (!request) return <TaxiOrder defaults={defaults} />;

  // A retry returns the first order that arrived, whose pickup may differ from the last one sent.
  const point = { lat: request.pickupLat, lon: request.pickupLon };
  const isSamePoint = orderedPickup?.lat === point.lat && orderedPickup.lon === point.lon;
  const pickup = isSamePoint ? orderedPickup : point;

  return (
    <TaxiStatusView
      request={request}
      pickup={pickup}
      isUnconfirmed={isFailureUnconfirmed(state)}
      unappliedOrder={findUnappliedOrder(state)}
      onReplace={(order) => setDefaults({ pickup: order.pickup, note: order.note ?? '' })}
      onRequestAgain={() => {
        setDefaults({ pickup, note: request.note });
        void dismissTaxiRequest(taxiStore);
      }}
      onDone={() => {
        goBack();
        void dismissTaxiRequest(taxiStore);
      }}
    />
  );
}
