import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useFormatters } from '../../i18n/use-formatters';
import { SPACING } from '../../theme/tokens';
import type { ArrivalGroup } from '../../transit/arrival-groups';
import { describeReopening, describeReplacementStop } from '../../transit/arrival-messages';
import { listArrivalFacts } from '../../transit/boarding-messages';
import { describeAddedTrip } from '../../transit/service-change-messages';
import { ALERT_KIND_STYLES } from '../alert-kind-styles';
import { AppText } from '../app-text';
import { BoardingTags } from '../boarding-tags';
import { RealtimeTag } from '../realtime-tag';
import { Tag } from '../tag';

export function ArrivalTags({ group }: { readonly group: ArrivalGroup }): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatDistance } = formatters;
  const {
    running: [next],
    alerts: [alert],
    missing,
    closure,
    cutSection,
  } = group;

  if (group.isExpired) return <Tag icon={ClockAlert} text={t('arrivals.cacheExpiredTitle')} />;

  if (closure) {
    const { kind } = closure.alert;
    const advice =
      describeReplacementStop(formatters, closure, formatDistance) ?? t('transit.notStopping');
    const parts = [t(`transit.alertKinds.${kind}`), advice, describeReopening(formatters, group)];
    return (
      <Tag
        icon={TriangleAlert}
        tone={ALERT_KIND_STYLES[kind].tone}
        text={parts.filter(Boolean).join(' · ')}
      />
    );
  }

  const addedTrip = describeAddedTrip(formatters, group);
  return (
    <View style={styles.tags}>
      {next && <RealtimeTag isRealtime={next.display.isRealtime} />}
      {addedTrip && <Tag icon={CirclePlus} text={addedTrip} />}
      {alert && !cutSection && (
        <Tag {...ALERT_KIND_STYLES[alert.kind]} text={t(`transit.alertKinds.${alert.kind}`)} />
      )}
      <BoardingTags facts={listArrivalFacts(t, next?.arrival)} />
      {missing && (
        <AppText variant="caption" weight="semibold" color="danger">
          <Text style={styles.missingTime}>{formatClockTime(missing.scheduledTime)}</Text>
          {` ${t(missing.kind === 'cancelled' ? 'transit.cancelled' : 'transit.notStopping')}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: SPACING.sm },
  missingTime: { textDecorationLine: 'line-through' },
});
