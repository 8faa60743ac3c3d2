import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './app-text';

export function SectionHeading({ title }: { readonly title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
