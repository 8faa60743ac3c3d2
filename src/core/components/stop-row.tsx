import { calculateDistanceMeters, type Line, type Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppCore } from '../app-core';
import { useFormatters } from '../i18n/use-formatters';
import { getStopHref } from '../navigation/hrefs';
import { SPACING } from '../theme/tokens';
import { listBoardingFacts } from '../transit/boarding-messages';
import { listStopHeadsigns } from '../transit/stop-headsigns';
import { listStopDetails } from '../transit/stop-messages';
import { AppText } from './app-text';
import { BoardingTags } from './boarding-tags';
import { LineBadge } from './line-badge';
import { ListRow } from './list-row';

const MAX_BADGE_COUNT = 6;
const MAX_HEADSIGN_COUNT = 2;

interface StopRowProps {
  readonly stop: Stop;
  readonly cityLines: readonly Line[] | undefined;
}

export function StopRow({ stop, cityLines }: StopRowProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatDistance, formatSpokenDistance, formatList } = formatters;
  const router = useRouter();
  const location = useStore(useAppCore().locationStore, (state) => state.location);
  const lines = cityLines?.filter(({ id }) => stop.lineIds.includes(id)) ?? [];

  const details = listStopDetails(formatters, stop);
  const distanceM = location && calculateDistanceMeters(location, stop);
  const headsigns = listStopHeadsigns(stop, lines).slice(0, MAX_HEADSIGN_COUNT);
  const directionText = stop.hasNoBoarding
    ? t('arrivals.dropOff.title')
    : headsigns.length > 0 && t('transit.toward', { headsigns: headsigns.join(', ') });
  const facts = listBoardingFacts(t, { stopAccess: stop.wheelchairAccess });
  const labelParts = [
    stop.name,
    ...details,
    distanceM !== null && formatSpokenDistance(distanceM),
    lines.length > 0 &&
      t('transit.lines', {
        count: lines.length,
        lines: formatList(lines.map(({ shortName }) => shortName)),
      }),
    directionText,
    ...facts.map(({ text }) => text),
  ];

  return (
    <ListRow
      icon={Signpost}
      title={stop.name}
      subtitle={[...details, ...(distanceM === null ? [] : [formatDistance(distanceM)])].join(
        ' · ',
      )}
      label={labelParts.filter(Boolean).join(', ')}
      hint={t('arrivals.openStopHint')}
      onPress={() => {
        Keyboard.dismiss();
        router.navigate(getStopHref(stop));
      }}
    >
      {directionText !== false && (
        <AppText variant="caption" color="textSecondary">
          {directionText}
        </AppText>
      )}
      <BoardingTags facts={facts} />
      <View style={styles.badges}>
        {lines.slice(0, MAX_BADGE_COUNT).map((line) => (
          <LineBadge key={line.id} line={line} isCompact />
        ))}
        {lines.length > MAX_BADGE_COUNT && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`+${lines.length - MAX_BADGE_COUNT}`}</AppText>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
