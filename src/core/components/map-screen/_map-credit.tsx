import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../app-text';

export const MAP_CREDIT_HEIGHT = 16;

export function MapCredit(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AppText
      aria-hidden
      testID="map-credit"
      maxFontSizeMultiplier={1}
      variant="caption"
      color="textSecondary"
      style={[styles.credit, { backgroundColor: `${colors.surface}CC` }]}
    >
      {t('common.map.credit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {
    marginLeft: 'auto',
    paddingHorizontal: 6,
    borderRadius: RADII.badge,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: MAP_CREDIT_HEIGHT,
  },
});
