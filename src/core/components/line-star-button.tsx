import type { LineSummary } from '@ochava/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

interface LineStarButtonProps {
  readonly line: LineSummary;
  readonly isStarred: boolean;
  /** The variant while the line is not starred. */
  readonly variant?: 'floating' | 'muted';
  readonly onPress: () => void;
}

export function LineStarButton({
  line,
  isStarred,
  variant,
  onPress,
}: LineStarButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Star}
      role="switch"
      aria-checked={isStarred}
      variant={isStarred ? 'favorite' : variant}
      label={t('transit.starLine', { line: line.shortName })}
      onPress={onPress}
    />
  );
}
