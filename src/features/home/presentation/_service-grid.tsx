import { useRouter } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Landmark from 'lucide-react-native/icons/landmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconCircle } from '@/core/components/icon-circle';
import { TouchablePanel } from '@/core/components/panel';
import { useIsLargeText } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';

export const TILE_GAP = 10;

/** Each name is also the route of its screen. */
const SERVICES = [
  { name: 'bikes', icon: Bike, tone: 'bike' },
  { name: 'alerts', icon: TriangleAlert, tone: 'warning' },
  { name: 'lines', icon: Waypoints, tone: 'primary' },
  { name: 'recharge', icon: Wallet, tone: 'primary' },
  { name: 'taxi', icon: CarTaxiFront, tone: 'warning' },
  { name: 'parking', icon: SquareParking, tone: 'accent' },
  { name: 'tours', icon: Landmark, tone: 'bike' },
  { name: 'fares', icon: Ticket, tone: 'primary' },
  { name: 'news', icon: Newspaper, tone: 'accent' },
] as const;

export function ServiceGrid(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.grid}>
      {SERVICES.map(({ name, icon, tone }) => (
        <TouchablePanel
          key={name}
          label={t(`home.tiles.${name}`)}
          onPress={() => router.navigate(`/${name}`)}
          style={isLargeText ? styles.rowTile : styles.tile}
        >
          <IconCircle icon={icon} tone={tone} size={36} />
          <AppText
            variant={isLargeText ? 'secondary' : 'caption'}
            weight="semibold"
            align={isLargeText ? undefined : 'center'}
            style={styles.title}
          >
            {t(`home.tiles.${name}`)}
          </AppText>
        </TouchablePanel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingTop: 11,
    paddingBottom: 9,
  },
  rowTile: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
});
