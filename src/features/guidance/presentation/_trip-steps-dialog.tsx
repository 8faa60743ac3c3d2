import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Dialog } from '@/core/components/dialog';
import { DividedRows } from '@/core/components/divider';
import { getLegIcon } from '@/core/components/leg-styles';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';
import { countRideStops } from '@/core/transit/ride-stops';

import { formatLegTitle, formatPathwayTitle, formatTurn } from '../data/instruction-text';
import { getLeg, getTravelledM, type GuidanceState } from '../domain/guidance-state';
import { type GuidedLeg, listRemainingStops, listRemainingTurns } from '../domain/guided-leg';

/** Lists the remaining stops or turns of a leg. */
function listRemainingDetails(
  leg: GuidedLeg,
  travelledM: number,
  formatters: Formatters,
): string[] {
  if (leg.mode === 'bus')
    return [...listRemainingStops(leg, travelledM), leg.to].map(({ name }) => name);
  return listRemainingTurns(leg, travelledM).map(({ step }) => formatTurn(step, formatters));
}

function LegSteps({
  state,
  legIndex,
}: {
  readonly state: GuidanceState;
  readonly legIndex: number;
}): ReactNode {
  const formatters = useFormatters();
  const { t, formatSpokenDistance } = formatters;
  const { colors } = useTheme();
  const leg = getLeg(state, legIndex);
  const title = formatLegTitle(leg, state, formatters);
  if (legIndex < state.position.legIndex)
    return (
      <ListRow icon={Check} tone="neutral" title={title} subtitle={t('guidance.steps.done')} />
    );

  const status = legIndex === state.position.legIndex && t('guidance.steps.current');
  const subtitle =
    leg.mode === 'bus'
      ? t('guidance.steps.ride', { count: countRideStops(leg), origin: leg.from.name })
      : (formatPathwayTitle(leg, formatters) ?? formatSpokenDistance(leg.lengthM));
  const details = listRemainingDetails(leg, getTravelledM(state, legIndex), formatters);
  return (
    <View>
      <ListRow
        icon={getLegIcon(leg)}
        tone={leg.mode === 'bike' ? 'bike' : 'primary'}
        title={title}
        subtitle={subtitle}
        label={[status, title, subtitle].filter(Boolean).join(', ')}
        trailing={status && <Tag text={status} tone="primary" isFilled />}
      />
      {details.length > 0 && (
        <View style={[styles.details, { borderColor: colors.divider }]}>
          {details.map((detail, index) => (
            <AppText key={details.length - index} variant="secondary" color="textSecondary">
              {detail}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

export function TripStepsDialog({
  state,
  onClose,
}: {
  readonly state: GuidanceState;
  readonly onClose: () => void;
}): ReactNode {
  const { t } = useFormatters();
  return (
    <Dialog title={t('guidance.steps.title')} onClose={onClose}>
      <DividedRows>
        {state.legs.map((_leg, legIndex) => (
          <LegSteps key={legIndex} state={state} legIndex={legIndex} />
        ))}
      </DividedRows>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The border runs under the centre of the row's icon, and the text aligns with its title.
  details: {
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    marginLeft: 18,
    paddingLeft: 30,
    borderLeftWidth: 2,
  },
});
