import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../device/display-metrics';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, SPACING } from '../theme/tokens';
import { AccessibleGroup } from './accessible-group';
import { AppText } from './app-text';
import { IconCircle } from './icon-circle';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  readonly title: string;
  /** Text, or nested `AppText` elements; with elements, also pass `label`. */
  readonly subtitle?: ReactNode;
  /** The icon is drawn in a tinted circle, and is hidden when text is large. */
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
  /** Replaces the icon, for example with a line badge. */
  readonly leading?: ReactNode;
  /** A value inside the row; it replaces the chevron. */
  readonly trailing?: ReactNode;
  /** A separate control beside the row; it replaces the chevron. */
  readonly action?: ReactNode;
  /** More content under the subtitle, such as badges. */
  readonly children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  label,
  onPress,
  children,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const spokenLabel =
    label ??
    (typeof subtitle === 'string' ? `${title}, ${subtitle.replaceAll(' · ', ', ')}` : title);

  const content = (
    <>
      <View style={[styles.content, isLargeText && styles.stackedContent]}>
        {leading ?? (icon && !isLargeText && <IconCircle icon={icon} tone={tone} />)}
        <View style={isLargeText ? styles.stackedTexts : styles.texts}>
          <AppText variant="headline">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !action && (
        <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />
      )}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable label={spokenLabel} onPress={onPress} style={styles.row} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <AccessibleGroup label={spokenLabel} style={styles.row}>
          {content}
        </AccessibleGroup>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 66,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  texts: { flex: 1, gap: 1 },
  stackedTexts: { alignSelf: 'stretch' },
});
