import { CARD_GRADIENTS } from '@/core/theme/colors';

const GRADIENT_NAMES = ['violet', 'teal', 'amber', 'green', 'blue'] as const;

export type TourGradient = readonly [startColor: string, endColor: string];

/** Returns the gradient for `tourIndex`. Adjacent tours get different gradients. */
export function getTourGradient(tourIndex: number): TourGradient {
  return CARD_GRADIENTS[GRADIENT_NAMES[tourIndex % GRADIENT_NAMES.length] ?? 'violet'];
}
