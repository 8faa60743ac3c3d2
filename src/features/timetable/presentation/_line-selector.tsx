import type { LineSummary, Stop } from '@ochava/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Chip } from '@/core/components/chip';
import { Dialog } from '@/core/components/dialog';
import { DividedRows } from '@/core/components/divider';
import { LineBadge } from '@/core/components/line-badge';
import { ListRow } from '@/core/components/list-row';
import { useIsLargeText } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';

import type { LineDepartures } from '../domain/service-day';

const lineNameCollator = new Intl.Collator('en', { numeric: true });

interface LineSelectorProps {
  readonly stop: Stop;
  readonly line: LineSummary | undefined;
  readonly headsign: string | undefined;
  /** The lines and destinations of the shown day. */
  readonly groups: readonly LineDepartures[];
  readonly onSelect: (group: LineDepartures) => void;
}

export function LineSelector({
  stop,
  line,
  headsign,
  groups,
  onSelect,
}: LineSelectorProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const stopText = t('timetable.fromStop', { name: stop.name });
  const lineText =
    line &&
    (headsign
      ? formatLineToHeadsign(t, line, headsign)
      : t('transit.line', { line: line.shortName }));
  const hasAlternative = groups.some(
    (group) => group.line.id !== line?.id || group.headsign !== headsign,
  );
  const sortedGroups = [...groups].sort((left, right) =>
    lineNameCollator.compare(left.line.shortName, right.line.shortName),
  );
  const layout = isLargeText ? styles.stack : styles.row;

  return (
    <View style={layout}>
      <AccessibleGroup
        label={[lineText, stopText].filter(Boolean).join('. ')}
        style={[layout, !isLargeText && styles.fill]}
      >
        {line && <LineBadge line={line} />}
        <View style={styles.texts}>
          {headsign !== undefined && (
            <AppText variant="secondary" weight="bold">
              {headsign}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {stopText}
          </AppText>
        </View>
      </AccessibleGroup>
      {hasAlternative && (
        <Chip
          icon={ChevronDown}
          title={t('timetable.line')}
          label={t('timetable.chooseLine')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Dialog title={t('timetable.chooseLine')} onClose={() => setIsOpen(false)}>
          <DividedRows>
            {sortedGroups.map((group) => (
              <ListRow
                key={`${group.line.id} ${group.headsign}`}
                leading={<LineBadge line={group.line} />}
                title={group.headsign}
                label={formatLineToHeadsign(t, group.line, group.headsign)}
                onPress={() => {
                  onSelect(group);
                  setIsOpen(false);
                }}
              />
            ))}
          </DividedRows>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 44 },
  stack: { alignItems: 'flex-start', maxWidth: '100%', gap: SPACING.xs },
  fill: { flex: 1 },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
