import { type LucideIcon, X } from 'lucide-react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/core/theme/colors';
import { getLineColors } from '@/core/theme/line-colors';
import { useTheme } from '@/core/theme/theme';

import { useNetwork } from '../core/queries.ts';

const MAX_BADGE_COUNT = 5;

interface TagProps {
  readonly tone: Tone;
  readonly icon: LucideIcon;
}

export function Tag({ tone, icon: Icon, children }: PropsWithChildren<TagProps>): ReactElement {
  return (
    <span className="tag" data-tone={tone}>
      <Icon /> {children}
    </span>
  );
}

export function LineBadge({ lineId }: { readonly lineId: string }): ReactElement {
  const { colorScheme, colors } = useTheme();
  const line = useNetwork().findLine(lineId);
  const { fill, onFill } = getLineColors(line?.color ?? colors.neutral, colorScheme);
  return (
    <span className="line-badge" style={{ background: fill, color: onFill }}>
      {line?.shortName ?? lineId}
    </span>
  );
}

export function LineBadges({ lineIds }: { readonly lineIds: readonly string[] }): ReactElement {
  const hiddenCount = lineIds.length - MAX_BADGE_COUNT;
  return (
    <>
      {lineIds.slice(0, MAX_BADGE_COUNT).map((lineId) => (
        <LineBadge key={lineId} lineId={lineId} />
      ))}
      {hiddenCount > 0 && <span className="secondary">+{hiddenCount}</span>}
    </>
  );
}

interface RemovableChipProps {
  readonly name: string;
  readonly onRemove: () => void;
}

/** Shows `children`, or else `name`. */
export function RemovableChip({
  name,
  onRemove,
  children,
}: PropsWithChildren<RemovableChipProps>): ReactElement {
  const { t } = useTranslation();
  const label = t('common.removeItem', { name });
  return (
    <button type="button" className="chip" aria-label={label} onClick={onRemove}>
      {children ?? name} <X />
    </button>
  );
}
