import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES } from '@/core/theme/tokens';

export function SelectionMark({ isSelected }: { readonly isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Icon size={ICON_SIZES.large} color={isSelected ? colors.primary : colors.textSecondary} />
  );
}
