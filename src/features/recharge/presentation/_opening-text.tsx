import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import type { TextVariant } from '@/core/theme/typography';

import type { OpeningSummary } from './opening-summary';

interface OpeningTextProps {
  readonly summary: OpeningSummary;
  readonly variant: TextVariant;
}

export function OpeningText({ summary, variant }: OpeningTextProps): ReactNode {
  return (
    <AppText variant={variant} color="textSecondary">
      <AppText variant={variant} color={summary.tone} weight="semibold">
        {summary.status}
      </AppText>
      {summary.nextChange && ` · ${summary.nextChange}`}
    </AppText>
  );
}
