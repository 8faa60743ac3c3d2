import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useTheme } from '../../theme/theme';
import { ICON_SIZES } from '../../theme/tokens';

/** Marks a starred line in a row. */
export function StarredMark(): ReactNode {
  const { colors } = useTheme();
  return <Star size={ICON_SIZES.inline} color={colors.warning} fill={colors.favorite} />;
}
