import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Panel } from '@/core/components/panel';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, RADII, SPACING } from '@/core/theme/tokens';

import { PlaceShortcuts } from './_place-shortcuts';

/** The Plan trip tile: a search field above the saved places. */
export function WhereToPanel(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Panel style={styles.panel}>
      <Touchable
        label={t('planning.title')}
        onPress={() => router.navigate('/plan')}
        style={[styles.field, { backgroundColor: colors.background }]}
      >
        {!isLargeText && <Search size={ICON_SIZES.medium} color={colors.primary} />}
        <View style={styles.texts}>
          <AppText variant="headline">{t('planning.endpoints.destination.prompt')}</AppText>
          {!isLargeText && (
            <AppText variant="caption" color="textSecondary">
              {t('planning.title')}
            </AppText>
          )}
        </View>
      </Touchable>
      <PlaceShortcuts />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
