import { useRouter } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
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
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconCircle } from '@/core/components/icon-circle';
import { Panel } from '@/core/components/panel';
import { Touchable } from '@/core/components/touchable';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';

/** Minimum window width divided by font scale at which five titles fit in a row. */
const MIN_WIDTH_FOR_FIVE_COLUMNS = 360;

/** Each name is also the route of its screen. */
const SERVICES = [
  { name: 'bikes', icon: Bike, tone: 'bike' },
  { name: 'alerts', icon: TriangleAlert, tone: 'warning' },
  { name: 'lines', icon: Waypoints, tone: 'primary' },
  { name: 'recharge', icon: Wallet, tone: 'primary' },
  { name: 'fares', icon: Ticket, tone: 'primary' },
  { name: 'taxi', icon: CarTaxiFront, tone: 'warning' },
  { name: 'parking', icon: SquareParking, tone: 'accent' },
  { name: 'tours', icon: Landmark, tone: 'bike' },
  { name: 'news', icon: Newspaper, tone: 'accent' },
  { name: 'alarms', icon: AlarmClock, tone: 'neutral' },
] as const;

export function ServiceGrid(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useDisplayMetrics();
  const tileWidth = width / fontScale >= MIN_WIDTH_FOR_FIVE_COLUMNS ? '20%' : '33.3%';

  return (
    <Panel style={styles.grid}>
      {SERVICES.map(({ name, icon, tone }) => (
        <Touchable
          key={name}
          label={t(`home.tiles.${name}`)}
          onPress={() => router.navigate(`/${name}`)}
          style={isLargeText ? styles.rowTile : [styles.tile, { width: tileWidth }]}
        >
          <IconCircle icon={icon} tone={tone} size={36} />
          <AppText
            variant={isLargeText ? 'secondary' : 'caption'}
            weight="semibold"
            align={isLargeText ? undefined : 'center'}
            style={isLargeText ? styles.rowTitle : styles.title}
          >
            {t(name === 'recharge' ? 'home.shortRecharge' : `home.tiles.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  tile: { alignItems: 'center', gap: 2, paddingVertical: 5 },
  rowTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  title: { fontSize: 12 },
  rowTitle: { flexShrink: 1 },
});
