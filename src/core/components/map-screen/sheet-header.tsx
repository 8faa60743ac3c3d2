import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../device/display-metrics';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../app-text';
import { ScreenTitle } from '../screen-title';

interface SheetHeaderProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** Icon buttons beside the title. */
  readonly actions?: ReactNode;
}

/** The title of a sheet. Children, such as a search field, follow below it. */
export function SheetHeader({ title, subtitle, actions, children }: SheetHeaderProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <ScreenTitle key={title} variant={isLargeText ? 'headline' : 'title'} weight="bold">
            {title}
          </ScreenTitle>
          {subtitle !== undefined && (
            <AppText variant={isLargeText ? 'caption' : 'secondary'} color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
