import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { AppRuntime } from './app-runtime';
import { AppCoreContext, useAppCore } from './core/app-core';
import { InteractionPreferencesContext } from './core/components/interaction-preferences';
import { ThemeContext, THEMES } from './core/theme/theme';
import { FavoriteStopStoreContext } from './features/arrivals/data/favorite-stop-store';
import { BikeStoreContext } from './features/bikes/data/bike-store';
import { CardStoreContext } from './features/cards/data/card-store';
import { ParkingStoreContext } from './features/parking/data/parking-store';
import { PlanningStoreContext } from './features/planning/data/planning-store';
import { SavedPlaceStoreContext } from './features/saved-places/data/saved-place-store';
import { TaxiStoreContext } from './features/taxi/data/taxi-store';
import { TripRuntimeProvider } from './features/trip-monitor/presentation/trip-runtime-provider';
import { VoiceProvider } from './features/voice/presentation/voice-provider';

interface AppProvidersProps extends PropsWithChildren {
  readonly runtime: AppRuntime;
}

function PreferenceProviders({ children }: PropsWithChildren): ReactNode {
  const { theme, accessibilityHints, vibrate } = useStore(useAppCore().settingsStore);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferences = useMemo(
    () => ({ hasAccessibilityHints: accessibilityHints, hasHapticFeedback: vibrate }),
    [accessibilityHints, vibrate],
  );

  return (
    <ThemeContext value={THEMES[theme === 'system' ? systemColorScheme : theme]}>
      <InteractionPreferencesContext value={preferences}>{children}</InteractionPreferencesContext>
    </ThemeContext>
  );
}

function FeatureProviders({
  runtime: { stores, trips, voice },
  children,
}: AppProvidersProps): ReactNode {
  return (
    <CardStoreContext value={stores.cardStore}>
      <FavoriteStopStoreContext value={stores.favoriteStopStore}>
        <PlanningStoreContext value={stores.planningStore}>
          <BikeStoreContext value={stores.bikeStore}>
            <TripRuntimeProvider runtime={trips}>
              <TaxiStoreContext value={stores.taxiStore}>
                <ParkingStoreContext value={stores.parkingStore}>
                  <SavedPlaceStoreContext value={stores.savedPlaceStore}>
                    <VoiceProvider runtime={voice}>{children}</VoiceProvider>
                  </SavedPlaceStoreContext>
                </ParkingStoreContext>
              </TaxiStoreContext>
            </TripRuntimeProvider>
          </BikeStoreContext>
        </PlanningStoreContext>
      </FavoriteStopStoreContext>
    </CardStoreContext>
  );
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppCoreContext value={runtime.core}>
          <QueryClientProvider client={runtime.core.queryClient}>
            <I18nextProvider i18n={runtime.core.i18n}>
              <FeatureProviders runtime={runtime}>
                <PreferenceProviders>{children}</PreferenceProviders>
              </FeatureProviders>
            </I18nextProvider>
          </QueryClientProvider>
        </AppCoreContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
