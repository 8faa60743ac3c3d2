import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconCircle } from '@/core/components/icon-circle';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@/core/theme/tokens';

interface PickupButtonProps {
  /** The pickup's display name, or null if there is no pickup. */
  readonly name: string | null;
  readonly isCurrentLocation: boolean;
  readonly onPress: () => void;
}

export function PickupButton({ name, isCurrentLocation, onPress }: PickupButtonProps): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const caption = t(isCurrentLocation ? 'taxi.currentPickup' : 'taxi.pickup');
  const title = name ?? t('taxi.choosePickup');

  return (
    <Touchable
      label={`${caption}: ${title}`}
      hint={t('taxi.changePickupHint')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.background }]}
    >
      {!isLargeText && <IconCircle icon={MapPin} tone="danger" />}
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="headline">{title}</AppText>
      </View>
      <Search size={ICON_SIZES.medium} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.banner,
  },
  texts: { flex: 1 },
});
