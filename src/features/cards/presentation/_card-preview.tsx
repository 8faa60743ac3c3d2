import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TransitCardSurface } from '@/core/components/transit-card-surface';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import type { CardGradientName } from '@/core/theme/colors';
import { SPACING } from '@/core/theme/tokens';

import { groupCardDigits } from '../domain/number-format';
import { CardText, CardTitle } from './_card-face';

/**
 * Minimum window height for the preview. In a shorter window it would push the fields under the
 * keyboard.
 */
const MIN_WINDOW_HEIGHT = 760;

interface CardPreviewProps {
  readonly name: string;
  /** 16 characters, with a bullet for each digit that is not known. */
  readonly digits: string;
  readonly gradient: CardGradientName;
}

/** Mirrors a form's fields on a picture of the card. Screen readers skip it. */
export function CardPreview({ name, digits, gradient }: CardPreviewProps): ReactNode {
  const { height } = useDisplayMetrics();
  if (useIsLargeText() || height < MIN_WINDOW_HEIGHT) return null;
  return (
    <TransitCardSurface aria-hidden gradient={gradient} style={styles.card}>
      <CardTitle name={name} />
      <CardText variant="headline" numberOfLines={1} style={styles.digits}>
        {groupCardDigits(digits)}
      </CardText>
    </TransitCardSurface>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', minHeight: 150, marginBottom: SPACING.sm, padding: 22 },
  digits: { fontSize: 20, lineHeight: 26, letterSpacing: 1.5, fontVariant: ['tabular-nums'] },
});
