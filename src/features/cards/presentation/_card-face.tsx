import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/core/components/app-text';
import { useIsLargeText } from '@/core/device/display-metrics';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';

/** Text on a `TransitCardSurface`. */
export function CardText({ style, ...textProps }: AppTextProps): ReactNode {
  return <AppText style={[styles.text, style]} {...textProps} />;
}

export function CardTitle({ name }: { readonly name: string }): ReactNode {
  if (useIsLargeText()) {
    return (
      <CardText variant="headline" style={styles.fullWidthName}>
        {name}
      </CardText>
    );
  }
  return (
    <View style={styles.titleRow}>
      <CardText variant="headline" weight="bold" numberOfLines={3} style={styles.name}>
        {name}
      </CardText>
      <View>
        <Nfc size={ICON_SIZES.medium} color={ON_CARD_COLOR} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, color: ON_CARD_COLOR },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: SPACING.xl,
  },
  name: { fontSize: 21, lineHeight: 26 },
  // The margin places the name below the card's cut corner.
  fullWidthName: { marginTop: SPACING.xs },
});
