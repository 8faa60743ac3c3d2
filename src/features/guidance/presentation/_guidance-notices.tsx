import { useRouter } from 'expo-router';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { Banner } from '@/core/components/banner';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';
import { usePermissionNotice } from '@/features/alarms/data/use-permission-notice';

import { formatDisruption } from '../data/announcement-text';
import { getDestination, type GuidanceState } from '../domain/guidance-state';

/** Shows the trip's disruptions or, if there are none, the notice with the highest priority. */
export function GuidanceNotices({ state }: { readonly state: GuidanceState }): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const permissionNotice = usePermissionNotice();
  const { permission } = useCurrentLocation();
  const { settingsStore } = useAppCore();
  const { voiceOn } = useStore(settingsStore);

  const newPlanProps = {
    actionTitle: t('guidance.newPlan'),
    onPress: () => {
      // The running trip continues until another one starts, and Home links to it.
      router.dismissTo('/');
      router.navigate(getPlanHref({ destination: getDestination(state) }));
    },
  };

  const problemBanners = state.disruptions.map((disruption) => (
    <Banner
      key={`${disruption.kind} ${disruption.legIndex}`}
      tone="danger"
      icon={TriangleAlert}
      title={formatDisruption(disruption, state, t)}
      {...newPlanProps}
    />
  ));
  if (state.isOffRoute) {
    problemBanners.push(
      <Banner
        key="offRoute"
        tone="warning"
        icon={RouteOff}
        title={t('guidance.disruptions.offRoute')}
        {...newPlanProps}
      />,
    );
  }
  if (state.isLocationUncertain && permission === 'granted') {
    problemBanners.push(
      <Banner
        key="locationUncertain"
        tone="warning"
        icon={LocateOff}
        title={t('guidance.locationUncertain')}
        message={t('guidance.locationUncertainMessage')}
      />,
    );
  }

  if (problemBanners.length > 0) return problemBanners;
  if (permissionNotice) return <Banner {...permissionNotice} />;
  if (voiceOn) return null;
  return (
    <Banner
      tone="neutral"
      icon={VolumeX}
      title={t('guidance.voiceOff')}
      actionTitle={t('guidance.turnVoiceOn')}
      onPress={() => void settingsStore.saveState({ voiceOn: true })}
    />
  );
}
