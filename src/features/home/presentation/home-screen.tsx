import { useRouter } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { LogoMark } from '@/core/components/logo-mark';
import { Screen } from '@/core/components/screen';
import { useIsLargeText } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';

import { AlertsBanner } from './_alerts-banner';
import { ArrivalsTile } from './_arrivals-tile';
import { CardTile } from './_card-tile';
import { RunningTripBanner } from './_running-trip-banner';
import { ServiceGrid } from './_service-grid';
import { TaxiRequestBanner } from './_taxi-request-banner';
import { WhereToPanel } from './_where-to-panel';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();

  return (
    <Screen
      title={t('common.appName')}
      leading={<LogoMark size={28} />}
      actions={
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => router.navigate('/settings')}
        />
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
        <WhereToPanel />
        <AlertsBanner />
        <ArrivalsTile />
        <CardTile />
        <ServiceGrid />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
});
