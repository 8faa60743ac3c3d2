import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../device/display-metrics';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { AccessibleGroup } from './accessible-group';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface BannerProps {
  readonly tone: Tone;
  readonly icon: LucideIcon;
  readonly title: string;
  /** Text appended to the title on the same line, in regular weight. */
  readonly suffix?: string;
  /** A second, smaller line. */
  readonly message?: string;
  /** The accessibility label. Defaults to the visible texts. */
  readonly label?: string;
  /** Makes the whole banner a button. */
  readonly onPress?: () => void;
  /** The visible title of the `onPress` action. It replaces the chevron. */
  readonly actionTitle?: string;
  /** Shows a spinner in place of the action's title. */
  readonly isBusy?: boolean;
}

/** An action title up to this length fits beside the text. */
const MAX_INLINE_ACTION_LENGTH = 10;

export function Banner({
  tone,
  icon: Icon,
  title,
  suffix,
  message,
  label,
  onPress,
  actionTitle,
  isBusy = false,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const titleColor = tone === 'neutral' ? 'text' : tone;
  const spokenLabel =
    label ??
    [suffix ? `${title} ${suffix}` : title, message, actionTitle]
      .filter(Boolean)
      .join('. ')
      .replaceAll('..', '.')
      .replaceAll(' · ', ', ');
  const style = [styles.banner, { backgroundColor: colors[`${tone}Tint`] }];
  const isActionInline = !isLargeText && (actionTitle?.length ?? 0) <= MAX_INLINE_ACTION_LENGTH;

  const spinner = (
    <ActivityIndicator
      aria-hidden
      color={colors.primary}
      style={!isActionInline && styles.stackedSpinner}
    />
  );
  const actionText = actionTitle !== undefined && (
    <AppText
      variant="secondary"
      weight="semibold"
      color={tone === 'neutral' ? 'primary' : tone}
      style={!isActionInline && styles.stackedAction}
    >
      {actionTitle}
    </AppText>
  );
  const action = isBusy ? spinner : actionText;
  const content = (
    <>
      {!isLargeText && <Icon size={ICON_SIZES.medium} color={colors[titleColor]} />}
      <View style={styles.texts}>
        <AppText variant="secondary" color={titleColor}>
          <AppText variant="secondary" weight="semibold" color={titleColor}>
            {title}
          </AppText>
          {suffix && ` ${suffix}`}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
        {!isActionInline && action}
      </View>
      {isActionInline && action}
      {onPress && !action && <ChevronRight size={ICON_SIZES.small} color={colors[tone]} />}
    </>
  );

  return onPress ? (
    <Touchable
      label={spokenLabel}
      actionTitle={actionTitle}
      aria-busy={isBusy}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <AccessibleGroup label={spokenLabel} style={style}>
      {content}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.banner,
  },
  texts: { flex: 1 },
  stackedSpinner: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  stackedAction: { marginTop: SPACING.xs },
});
