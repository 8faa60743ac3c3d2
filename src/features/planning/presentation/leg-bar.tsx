import type { Leg } from '@ochava/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { getLegIcon } from '@/core/components/leg-styles';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@/core/theme/tokens';

import { getLegMinutes, mergeConsecutiveWalks } from '../domain/itinerary-facts';
import { getLegFillColors } from './leg-fill-colors';

/** Draws one segment per leg. The width beyond the labels is divided in proportion to duration. */
export function LegBar({ legs }: { readonly legs: readonly Leg[] }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <View style={styles.bar}>
      {mergeConsecutiveWalks(legs).map((leg, legIndex) => {
        const Icon = getLegIcon(leg);
        const { fill, onFill } = getLegFillColors(leg, colorScheme);
        const minutes = getLegMinutes(leg);
        return (
          <View
            key={legIndex}
            style={[styles.segment, { flexGrow: minutes, backgroundColor: fill }]}
          >
            <Icon size={ICON_SIZES.inline} color={onFill} />
            <AppText variant="secondary" weight="bold" style={[styles.label, { color: onFill }]}>
              {leg.mode === 'bus' ? leg.line.shortName : minutes}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: SPACING.xs + 1,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
