import { toCoordinate, toPoint } from '@ochava/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { useIsOnline } from '@/core/api/connectivity';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { FormError } from '@/core/components/form-error';
import { LocationNotice } from '@/core/components/location-notice';
import { MapScreen } from '@/core/components/map-screen';
import { CenterPin } from '@/core/components/map-screen/center-pin';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { PlacePicker, SuggestedPlaces } from '@/core/components/place-picker';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useDiscardConfirmation } from '@/core/navigation/use-discard-confirmation';
import { SPACING } from '@/core/theme/tokens';

import type { Pickup } from '../../data/taxi-store';
import { CallButton } from '../_call-button';
import { usePickupName } from '../use-pickup-name';
import { ContactFields } from './_contact-fields';
import { PickupButton } from './_pickup-button';
import { useOrderForm } from './use-order-form';

/** A phone call cannot help with these errors. */
const INPUT_ERRORS: readonly string[] = ['pickupRequired', 'invalidPhone', 'outsideCity'];

export interface TaxiOrderDefaults {
  /** The initial pickup. If it is null, the pickup tracks the current location. */
  readonly pickup: Pickup | null;
  readonly note: string;
}

export function TaxiOrder({ defaults }: { readonly defaults: TaxiOrderDefaults }): ReactNode {
  const { t } = useFormatters();
  const { center } = useCity();
  const { location, preciseLocation } = useCurrentLocation();
  const isOnline = useIsOnline();
  const form = useOrderForm(defaults.note);
  const [chosenPickup, setChosenPickup] = useState(defaults.pickup);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [fieldsHeight, setFieldsHeight] = useState(0);
  useDiscardConfirmation(form.isDirty && !form.isSubmitting && !isPickerOpen);

  const pickup = chosenPickup ?? preciseLocation;
  const { name, displayName } = usePickupName(pickup ?? center);
  const pinCoordinate = toCoordinate(pickup ?? location ?? center);
  // The pin moves with the sheet's height, so each change of height centres the pickup again.
  const focusKey = [chosenPickup ? 'chosen' : pinCoordinate, fieldsHeight, form.error].join();

  function selectPickup(place: Pickup | null): void {
    setChosenPickup(place);
    setIsPickerOpen(false);
    form.clearError();
  }

  if (isPickerOpen) {
    return (
      <PlacePicker
        title={t('taxi.pickup')}
        onSelect={selectPickup}
        onSelectCurrentLocation={preciseLocation ? () => selectPickup(null) : undefined}
        onCancel={() => setIsPickerOpen(false)}
      >
        <SuggestedPlaces onSelect={selectPickup} />
      </PlacePicker>
    );
  }

  return (
    <MapScreen
      map={{
        scene: {},
        focus: { key: focusKey, coordinates: [pinCoordinate] },
        onCameraIdle: (coordinate) => selectPickup(toPoint(coordinate)),
      }}
      centerOverlay={<CenterPin />}
      onLocate={() => selectPickup(null)}
      sheetKey="order"
      sheetRatio={0.68}
      header={<SheetHeader title={t('taxi.title')} subtitle={t('taxi.moveMap')} />}
      footer={
        <>
          {form.error && <FormError message={t(`taxi.errors.${form.error}`)} />}
          <Button
            icon={CarTaxiFront}
            title={t('taxi.request')}
            isBusy={form.isSubmitting}
            onPress={() => form.submitOrder(pickup && { ...pickup, name })}
          />
          {form.error && !INPUT_ERRORS.includes(form.error) && <CallButton />}
        </>
      }
    >
      <View
        onLayout={({ nativeEvent }) => setFieldsHeight(nativeEvent.layout.height)}
        style={styles.fields}
      >
        {!isOnline && !form.error && (
          <Banner tone="neutral" icon={WifiOff} title={t('errors.offline')} />
        )}
        <PickupButton
          name={pickup && displayName}
          isCurrentLocation={preciseLocation !== null && !chosenPickup}
          onPress={() => setIsPickerOpen(true)}
        />
        {!pickup && (
          <LocationNotice
            deniedMessage={t('taxi.locationDenied')}
            approximateMessage={t('taxi.locationDenied')}
          />
        )}
        {/* The error leaves the footer, which would otherwise cover a field above the keyboard. */}
        <ContactFields control={form.control} onFocus={form.clearError} />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
