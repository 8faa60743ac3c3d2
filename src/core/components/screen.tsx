import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefreshControl, ScrollView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useDisplayMetrics, useIsLargeText } from '../device/display-metrics';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { BackButton } from './back-button';
import { ScreenTitle } from './screen-title';

interface ScreenProps extends PropsWithChildren {
  readonly title: string;
  /** Replaces the back button. */
  readonly leading?: ReactNode;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Content fixed at the bottom of the screen, above the keyboard. */
  readonly footer?: ReactNode;
  /** False if the children render their own list. They then fill the screen without padding. */
  readonly isScrollable?: boolean;
  /** Enables pull to refresh. Also offer a button, for screen readers. */
  readonly onRefresh?: () => Promise<unknown>;
}

export function Screen({
  title,
  leading = <BackButton />,
  actions,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { insets } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomInset = Math.max(insets.bottom, SPACING.lg);
  const largeTextTitle = (
    <ScreenTitle variant="headline" weight="bold">
      {title}
    </ScreenTitle>
  );

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.sm - bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        {leading}
        <View style={styles.fill}>{!isLargeText && <ScreenTitle>{title}</ScreenTitle>}</View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.sm : bottomInset },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surface}
              />
            )
          }
        >
          {isLargeText && largeTextTitle}
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>
          {isLargeText && <View style={styles.listTitle}>{largeTextTitle}</View>}
          {children}
        </View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  listTitle: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
