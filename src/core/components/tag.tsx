import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SPACING } from '../theme/tokens';
import { AppText } from './app-text';

interface TagProps {
  readonly text: string;
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
  /** Draws the tag on a tinted pill. */
  readonly isFilled?: boolean;
}

/** A status as an icon and a word, so that it never depends on colour alone. */
export function Tag({ text, icon: Icon, tone = 'neutral', isFilled = false }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tag, isFilled && [styles.pill, { backgroundColor: colors[`${tone}Tint`] }]]}
    >
      {Icon && <Icon size={ICON_SIZES.inline} color={colors[tone]} />}
      <AppText
        variant={isFilled ? 'secondary' : 'caption'}
        color={tone}
        weight={tone === 'neutral' && !isFilled ? 'regular' : 'semibold'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  pill: { minHeight: 30, gap: 6, paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  text: { flexShrink: 1 },
});
