import type { CardGradientName } from '@/core/theme/colors';

import type { Card } from './card';

const USABLE_CARD_GRADIENTS: readonly CardGradientName[] = [
  'green',
  'blue',
  'violet',
  'amber',
  'teal',
];

/** Returns a card's gradient. Gray is reserved for blocked and unknown cards. */
export function getCardGradient({
  status,
  colorIndex,
}: Pick<Card, 'status' | 'colorIndex'>): CardGradientName {
  if (status === 'blocked' || status === 'unknown') return 'gray';
  return USABLE_CARD_GRADIENTS[colorIndex % USABLE_CARD_GRADIENTS.length] ?? 'green';
}
