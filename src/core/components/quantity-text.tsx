import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { AppText } from './app-text';

interface QuantityTextProps {
  readonly value: number | string;
  readonly unit?: string;
  readonly color?: ColorName;
}

/** A large number with a small unit on the same baseline, as in "3 min". */
export function QuantityText({ value, unit, color }: QuantityTextProps): ReactNode {
  return (
    <AppText variant="minutes" color={color}>
      {value}
      {unit !== undefined && (
        <AppText variant="caption" weight="semibold" color={color}>
          {`\u00a0${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
