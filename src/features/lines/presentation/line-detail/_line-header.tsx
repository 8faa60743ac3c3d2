import type { DirectionId } from '@ochava/contract';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/core/components/line-badge';
import { LineStarButton } from '@/core/components/line-star-button';
import { ScreenTitle } from '@/core/components/screen-title';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Tag } from '@/core/components/tag';
import { useIsLargeText } from '@/core/device/display-metrics';
import { SPACING } from '@/core/theme/tokens';
import { useStarredLines } from '@/features/arrivals/data/use-starred-lines';

import { describeLine } from '../../domain/line-description';
import type { LineRoute } from './use-line-route';

interface LineHeaderProps {
  readonly route: LineRoute;
  readonly onDirectionChange: (directionId: DirectionId) => void;
}

export function LineHeader({ route, onDirectionChange }: LineHeaderProps): ReactNode {
  const { line, direction, vehicles } = route;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { title } = describeLine(line);
  const { isLineStarred, toggleLineStar } = useStarredLines();

  const texts = (
    <View style={styles.texts}>
      <ScreenTitle
        variant={title === line.longName ? 'headline' : 'secondary'}
        weight="bold"
        aria-label={`${t('transit.line', { line: line.shortName })}, ${title}`}
      >
        {title}
      </ScreenTitle>
      <View style={styles.facts}>
        <Tag text={t('lines.stopCount', { count: direction.stopIds.length })} />
        {vehicles.length > 0 && (
          <Tag
            icon={Radio}
            tone="primary"
            text={t('lines.vehicleCount', { count: vehicles.length })}
          />
        )}
      </View>
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View aria-hidden>
          <LineBadge line={line} />
        </View>
        {!isLargeText && texts}
        <LineStarButton
          line={line}
          variant="muted"
          isStarred={isLineStarred(line)}
          onPress={() => toggleLineStar(line)}
        />
      </View>
      {isLargeText && texts}
      {line.directions.length > 1 && (
        <SegmentedControl
          label={t('lines.direction')}
          options={line.directions.map(({ directionId, headsign }) => ({
            value: directionId,
            title: t('lines.toHeadsign', { headsign }),
          }))}
          value={direction.directionId}
          onChange={onDirectionChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
