import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';

interface DisclosureProps {
  readonly summary: string;
  readonly label: string;
  readonly items: readonly { readonly text: string; readonly value: string }[];
}

/** Shows a leg's summary, which expands to its stops or steps. */
export function Disclosure({ summary, label, items }: DisclosureProps): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const summaryText = (
    <AppText variant="secondary" color="textSecondary" style={styles.text}>
      {summary}
    </AppText>
  );
  if (items.length === 0) return <AccessibleGroup label={label}>{summaryText}</AccessibleGroup>;

  return (
    <View style={styles.disclosure}>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        hitSlop={14}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {summaryText}
        <Chevron size={ICON_SIZES.small} color={colors.textSecondary} />
      </Touchable>
      {isExpanded &&
        items.map(({ text, value }, itemIndex) => (
          <AccessibleGroup key={itemIndex} label={`${text}, ${value}`} style={styles.item}>
            <AppText variant="secondary" style={styles.text}>
              {text}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.value}>
              {value}
            </AppText>
          </AccessibleGroup>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disclosure: { gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  text: { flexShrink: 1 },
  value: { flexShrink: 0 },
});
