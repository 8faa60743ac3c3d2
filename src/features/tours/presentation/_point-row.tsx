import { toPoint } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@/core/theme/tokens';

import type { TourPoint } from '../domain/translated-tour';

interface PointRowProps {
  readonly point: TourPoint;
  readonly color: string;
}

export function PointRow({ point, color }: PointRowProps): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const router = useRouter();
  const numberText = t('tours.placeNumber', { number: point.number });
  const destination = { ...toPoint(point.coordinate), name: point.name ?? numberText };

  return (
    <Touchable
      label={[numberText, point.name, point.text].filter(Boolean).join(', ')}
      hint={t('tours.planToPlaceHint')}
      onPress={() => router.navigate(getPlanHref({ destination }))}
      style={styles.row}
    >
      <View style={[styles.badge, { backgroundColor: color }]}>
        <AppText variant="secondary" weight="bold" align="center" style={styles.number}>
          {point.number}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="headline">{destination.name}</AppText>
        {point.text !== '' && (
          <AppText variant="secondary" color="textSecondary">
            {point.text}
          </AppText>
        )}
      </View>
      <Route size={ICON_SIZES.small} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  badge: {
    justifyContent: 'center',
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.round,
  },
  number: { color: ON_CARD_COLOR },
  texts: { flex: 1, gap: 2 },
});
