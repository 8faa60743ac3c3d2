import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildCutCornerPath } from '@/core/components/cut-corner-path';
import { TransitCardSurface } from '@/core/components/transit-card-surface';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@/core/theme/tokens';

import { CardText } from './_card-face';

const CARD_SIZE = { width: 204, height: 126 };
const BACK_CARD_PATH = buildCutCornerPath({ ...CARD_SIZE, radius: RADII.card, cut: 29 });

export function CardsIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.backCard}>
        <Svg {...CARD_SIZE}>
          <Path d={BACK_CARD_PATH} fill={colors.primaryTint} />
        </Svg>
      </View>
      <TransitCardSurface style={styles.frontCard}>
        <Nfc size={ICON_SIZES.large} color={ON_CARD_COLOR} />
        <CardText allowFontScaling={false} variant="secondary">
          •••• •••• •••• ••••
        </CardText>
      </TransitCardSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: 228, height: 164, marginVertical: SPACING.xl },
  backCard: { position: 'absolute', top: SPACING.lg, right: 0, transform: [{ rotate: '8deg' }] },
  frontCard: {
    ...CARD_SIZE,
    justifyContent: 'space-between',
    marginTop: SPACING.xxl,
    padding: SPACING.lg,
    transform: [{ rotate: '-6deg' }],
  },
});
