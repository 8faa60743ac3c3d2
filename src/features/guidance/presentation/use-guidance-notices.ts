import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import type { Banner } from '@/core/components/banner';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { usePermissionNotice } from '@/features/alarms/data/use-permission-notice';

import { formatDisruption } from '../data/announcement-text';
import { useGuidanceService } from '../data/guidance-service';
import { hasAlarmTarget } from '../domain/guidance-alarms';
import { getDeviation, type GuidanceState, hasArrived } from '../domain/guidance-state';
import { useOpenPlanner } from './use-open-planner';

type GuidanceNotice = ComponentProps<typeof Banner> & { readonly id: string };

/** Returns the trip's disruptions or, if there are none, the notice with the highest priority. */
export function useGuidanceNotices(state: GuidanceState): GuidanceNotice[] {
  const { t } = useFormatters();
  const router = useRouter();
  const permissionNotice = usePermissionNotice();
  const { permission } = useCurrentLocation();
  const { settingsStore } = useAppCore();
  const { voiceOn } = useStore(settingsStore);

  const isAlarmPending = useStore(
    useGuidanceService().store,
    (store) => store.isAlightingAlarmPending,
  );
  const openPlanner = useOpenPlanner(state);
  if (hasArrived(state)) return [];

  const { offer, status } = state.replanning ?? {};
  const newPlanProps = offer ? {} : { actionTitle: t('guidance.newPlan'), onPress: openPlanner };

  const problems = state.disruptions.map((disruption): GuidanceNotice => ({
    id: `${disruption.kind} ${disruption.legIndex}`,
    tone: disruption.kind === 'connectionAtRisk' ? 'warning' : 'danger',
    icon: TriangleAlert,
    title: formatDisruption(disruption, state, t),
    ...newPlanProps,
  }));
  const isUnplanned = status === 'failed' || status === 'notFound';
  if (isUnplanned || (getDeviation(state) && !offer)) {
    problems.push({
      id: 'replanning',
      tone: 'warning',
      icon: RouteOff,
      title: t(isUnplanned ? `guidance.offer.${status}` : 'guidance.offer.outdated'),
      ...(problems.length === 0 && newPlanProps),
    });
  }
  if (isAlarmPending && hasAlarmTarget(state, 'alighting')) {
    problems.push({
      id: 'alarmLimit',
      tone: 'warning',
      icon: BellOff,
      title: t('guidance.alarms.limit.title'),
      message: t('guidance.alarms.limit.message'),
      actionTitle: t('guidance.alarms.limit.action'),
      onPress: () => router.navigate('/alarms'),
    });
  }
  if (state.isLocationUncertain && permission === 'granted') {
    problems.push({
      id: 'locationUncertain',
      tone: 'warning',
      icon: LocateOff,
      title: t('guidance.locationUncertain'),
      message: t('guidance.locationUncertainMessage'),
    });
  }

  if (problems.length > 0) return problems;
  if (permissionNotice) return [{ id: 'permission', ...permissionNotice }];
  if (voiceOn) return [];
  return [
    {
      id: 'voiceOff',
      tone: 'neutral',
      icon: VolumeX,
      title: t('guidance.voiceOff'),
      actionTitle: t('guidance.turnVoiceOn'),
      onPress: () => void settingsStore.saveState({ voiceOn: true }),
    },
  ];
}
