import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../device/display-metrics';
import { useFormatters } from '../../i18n/use-formatters';
import { useTheme } from '../../theme/theme';
import { ICON_SIZES, SPACING } from '../../theme/tokens';
import type { ArrivalGroup } from '../../transit/arrival-groups';
import { ALERT_KIND_STYLES } from '../alert-kind-styles';
import { AppText } from '../app-text';
import { LineBadge } from '../line-badge';
import { Tag } from '../tag';
import { ArrivalTags } from './_arrival-tags';
import { ArrivalTime } from './arrival-time';
import { StarredMark } from './starred-mark';

/** A longer destination uses smaller type, so that two lines of it fit the row. */
const MAX_SHORT_HEADSIGN_LENGTH = 16;

interface CompactArrivalRowProps {
  readonly group: ArrivalGroup;
  readonly isStarred: boolean;
}

/** One line's next vehicle in a list of stops. The parent supplies the control and its label. */
export function CompactArrivalRow({ group, isStarred }: CompactArrivalRowProps): ReactNode {
  const { t, formatDuration } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [next, following] = group.running.map(({ display }) => display);
  const isCutElsewhere = !group.closure && group.alerts[0]?.kind === 'cut';
  const SourceIcon = next?.isRealtime ? Radio : Clock;

  const row = (
    <View style={isLargeText ? styles.stackedRow : styles.row}>
      <LineBadge line={group.line} />
      <View style={isLargeText ? styles.stackedTexts : styles.texts}>
        <View style={styles.group}>
          <AppText
            variant={group.headsign.length > MAX_SHORT_HEADSIGN_LENGTH ? 'caption' : 'secondary'}
            weight="medium"
            numberOfLines={isLargeText ? undefined : 2}
            style={styles.headsign}
          >
            {group.headsign}
          </AppText>
          {isStarred && <StarredMark />}
        </View>
        {(group.closure || !next) && <ArrivalTags group={group} />}
      </View>
      {next && (
        <View style={styles.group}>
          <SourceIcon
            size={ICON_SIZES.inline}
            color={next.isRealtime ? colors.primary : colors.textSecondary}
          />
          <ArrivalTime display={next} />
          {next.kind !== 'clockTime' && (
            <AppText variant="caption" color="textSecondary" align="right" style={styles.following}>
              {following?.kind === 'countdown' && formatDuration(following.minutes)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
  if (!next || !isCutElsewhere) return row;
  return (
    <View style={styles.rowWithTag}>
      {row}
      <Tag {...ALERT_KIND_STYLES.cut} text={t('transit.cutElsewhere')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 40 },
  stackedRow: { alignItems: 'flex-start', gap: SPACING.xs, paddingVertical: SPACING.xs },
  rowWithTag: { paddingBottom: SPACING.md },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  headsign: { flexShrink: 1 },
  following: { minWidth: 44 },
});
