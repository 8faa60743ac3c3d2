import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { DividedRows, Divider } from './divider';
import { Panel } from './panel';

/** Rows on one panel, with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Panel style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Panel>
  );
}

interface ListGroupCellProps extends PropsWithChildren {
  readonly index: number;
  readonly rowCount: number;
}

/** Styles one FlashList row like a row of a {@link ListGroup}. */
export function ListGroupCell({ index, rowCount, children }: ListGroupCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  cell: { paddingHorizontal: SPACING.lg },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
