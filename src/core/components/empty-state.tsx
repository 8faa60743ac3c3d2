import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayMetrics, useIsLargeText } from '../device/display-metrics';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { Illustration } from './illustration';

/** Minimum window height at which the full illustration and the action both fit on screen. */
const MIN_WINDOW_HEIGHT_FOR_FULL_ILLUSTRATION = 750;

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
  readonly action?: {
    readonly title: string;
    readonly icon?: LucideIcon;
    readonly onPress: () => void;
  };
  /** True inside a sheet or a section. Otherwise the empty state fills the screen. */
  readonly isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isWindowShort = useDisplayMetrics().height < MIN_WINDOW_HEIGHT_FOR_FULL_ILLUSTRATION;
  const isSmall = isCompact || isLargeText;
  // A resting sheet in a short window has no room for both the illustration and the action.
  const hasIllustration = !isLargeText && !(isCompact && isWindowShort && action);
  // With large text, the message would push the action out of a resting sheet.
  const isActionFirst = isCompact && isLargeText;
  const actionButton = action && (
    <Button
      {...action}
      variant={isCompact ? 'tinted' : 'primary'}
      size={isCompact ? 'small' : 'medium'}
      style={isActionFirst ? styles.leadingAction : styles.action}
    />
  );
  return (
    <View style={[styles.container, !isCompact && styles.fullScreen]}>
      {hasIllustration && (
        <Illustration icon={icon} tone={tone} height={isCompact || isWindowShort ? 84 : 168} />
      )}
      <AppText
        role="heading"
        variant={isSmall ? 'headline' : 'title'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {isActionFirst && actionButton}
      <AppText
        variant={isSmall ? 'secondary' : 'body'}
        color="textSecondary"
        align="center"
        style={!isLargeText && styles.message}
      >
        {message}
      </AppText>
      {!isActionFirst && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  fullScreen: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xxl * 2,
  },
  title: { maxWidth: '100%', marginTop: SPACING.sm },
  message: { maxWidth: '88%' },
  leadingAction: { maxWidth: '100%', marginVertical: SPACING.xs },
  action: { maxWidth: '100%', marginTop: SPACING.md },
});
