import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { getLegIcon } from '@/core/components/leg-styles';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { getLegTargetName } from '../data/announcement-text';
import { useGuidanceService } from '../data/guidance-service';
import {
  estimateOfferArrival,
  formatOfferExit,
  getLegMinutes,
  listMainLegs,
} from '../data/offer-text';
import { getLeg, type GuidanceState, type RouteOffer } from '../domain/guidance-state';
import { useOpenPlanner } from './use-open-planner';

interface OfferProps {
  readonly state: GuidanceState;
  readonly offer: RouteOffer;
}

const LEG_TONES = { walk: 'accent', bike: 'bike', bus: 'primary' } as const;

/** Shows the offer's arrival time, and how much later than the planned one it is. */
export function OfferSummary({
  state,
  offer,
  now,
}: OfferProps & { readonly now: Date }): ReactNode {
  const { t, formatTimestamp, formatDuration, formatSpokenDuration } = useFormatters();
  const arrivalTime = estimateOfferArrival(state, offer, now);
  const time = formatTimestamp(arrivalTime, now);
  const delayMinutes = differenceInMinutes(arrivalTime, getLeg(state, state.legs.length - 1).end);
  const formatDelay = (formatMinutes: typeof formatDuration): string | false =>
    delayMinutes > 0 && t('guidance.offer.later', { duration: formatMinutes(delayMinutes) });

  return (
    <AccessibleGroup
      label={[t('guidance.offer.arrival'), time, formatDelay(formatSpokenDuration)]
        .filter(Boolean)
        .join(', ')}
      style={styles.summary}
    >
      <View style={styles.arrival}>
        <AppText variant="title">{time}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('guidance.offer.arrival')}
        </AppText>
      </View>
      <AppText variant="secondary" weight="semibold" color="warning">
        {formatDelay(formatDuration)}
      </AppText>
    </AccessibleGroup>
  );
}

export function OfferDetails({ state, offer }: OfferProps): ReactNode {
  const { t, formatClockTime, formatDistance, formatDuration } = useFormatters();
  const { colors } = useTheme();
  const { declineOffer } = useGuidanceService();
  const openPlanner = useOpenPlanner(state);
  const exit = formatOfferExit(state, offer, t);

  return (
    <>
      <View style={[styles.legs, { backgroundColor: colors.background }]}>
        {exit && <ListRow icon={LogOut} tone="warning" title={exit} />}
        {listMainLegs(offer).map((leg) => {
          const values = {
            line: leg.line?.shortName,
            time: formatClockTime(leg.start),
            origin: leg.from.name,
            duration: formatDuration(getLegMinutes(leg)),
            distance: formatDistance(leg.lengthM),
            target: getLegTargetName(leg, state),
          };
          return (
            <ListRow
              key={leg.start}
              icon={getLegIcon(leg)}
              tone={LEG_TONES[leg.mode]}
              title={t(`guidance.offer.${leg.mode}`, values)}
              subtitle={t(
                leg.mode === 'bus' ? 'guidance.offer.busDetail' : 'guidance.offer.streetDetail',
                values,
              )}
            />
          );
        })}
      </View>
      <View style={styles.buttons}>
        <Button
          title={t('guidance.offer.otherOptions')}
          variant="tinted"
          size="small"
          onPress={openPlanner}
          style={styles.button}
        />
        <Button
          title={t('guidance.offer.decline')}
          variant="secondary"
          size="small"
          onPress={() => void declineOffer()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  arrival: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    maxWidth: '100%',
    columnGap: SPACING.xs,
  },
  legs: { paddingHorizontal: SPACING.md, borderRadius: RADII.banner },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
