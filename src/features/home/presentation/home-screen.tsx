import { useRouter } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Mic from 'lucide-react-native/icons/mic';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { IconCircle } from '@/core/components/icon-circle';
import { LogoMark } from '@/core/components/logo-mark';
import { TouchablePanel } from '@/core/components/panel';
import { Screen } from '@/core/components/screen';
import { useIsLargeText } from '@/core/device/display-metrics';

import { AlertsBanner } from './_alerts-banner';
import { ArrivalsTile } from './_arrivals-tile';
import { CardTile } from './_card-tile';
import { RunningTripBanner } from './_running-trip-banner';
import { ServiceGrid, TILE_GAP } from './_service-grid';
import { TaxiRequestBanner } from './_taxi-request-banner';

function PlanTile(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TouchablePanel
      label={t('planning.title')}
      onPress={() => router.navigate('/plan')}
      style={styles.planTile}
    >
      <IconCircle icon={Route} tone="accent" size={36} />
      <View>
        <AppText variant="headline">{t('planning.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('planning.endpoints.destination.prompt')}
        </AppText>
      </View>
    </TouchablePanel>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const cellStyle = isLargeText ? styles.fullCell : styles.halfCell;

  return (
    <Screen
      title={t('common.appName')}
      leading={<LogoMark size={28} />}
      actions={
        <>
          <IconButton
            icon={AlarmClock}
            label={t('home.alarms')}
            onPress={() => router.navigate('/alarms')}
          />
          <IconButton
            icon={Settings}
            label={t('home.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      footer={
        <Button
          size="large"
          icon={Mic}
          title={t(isLargeText ? 'home.shortAskByVoice' : 'home.askByVoice')}
          label={t('home.askByVoice')}
          hint={t('home.askByVoiceHint')}
          onPress={() => router.navigate('/voice')}
        />
      }
    >
      <View style={styles.tiles}>
        <RunningTripBanner />
        <TaxiRequestBanner />
        <AlertsBanner />
        <ArrivalsTile />
        <View style={styles.pair}>
          <View style={cellStyle}>
            <PlanTile />
          </View>
          <View style={cellStyle}>
            <CardTile />
          </View>
        </View>
        <ServiceGrid />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: TILE_GAP },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  halfCell: { flex: 1 },
  fullCell: { width: '100%' },
  planTile: { flexGrow: 1, justifyContent: 'space-between', gap: 6, paddingVertical: 13 },
});
