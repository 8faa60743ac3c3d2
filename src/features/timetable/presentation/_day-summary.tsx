import { findBoardingClosure, getAlertText, type Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAlertsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { AccessibleGroup } from '@/core/components/accessible-group';
import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Panel } from '@/core/components/panel';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getAlertHref } from '@/core/navigation/hrefs';
import { SPACING } from '@/core/theme/tokens';

import { describeHeadway } from '../data/headway-messages';
import { calculateHeadway, type LineDepartures } from '../domain/service-day';

interface DaySummaryProps {
  readonly stop: Stop;
  readonly group: LineDepartures;
  readonly now: Date;
}

function Figure({ title, value }: { readonly title: string; readonly value: string }): ReactNode {
  return (
    <View style={styles.figure}>
      <AppText variant="caption" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="headline" weight="bold">
        {value}
      </AppText>
    </View>
  );
}

/** The first and last departure, the headway, and an alert that closes the stop during that day. */
export function DaySummary({ stop, group: { departures }, now }: DaySummaryProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, language } = formatters;
  const router = useRouter();
  const alerts = useApiQuery(getAlertsQuery).data ?? [];
  const [first = '', last = ''] = [departures.at(0), departures.at(-1)].map(
    (departure) => departure && formatClockTime(departure.departureTime),
  );
  const headway = calculateHeadway(departures, now);
  const headwayTexts = headway && describeHeadway(formatters, headway);
  const alert = departures
    .map((departure) =>
      findBoardingClosure(alerts, {
        ...departure,
        stopId: stop.id,
        time: new Date(departure.departureTime),
      }),
    )
    .find(Boolean)?.alert;

  return (
    <>
      <Panel style={styles.panel}>
        <AccessibleGroup
          label={[t('timetable.spoken.hours', { first, last }), headwayTexts?.spoken]
            .filter(Boolean)
            .join('. ')}
          style={styles.figures}
        >
          <Figure title={t('timetable.first')} value={first} />
          {headwayTexts && <Figure {...headwayTexts} />}
          <Figure title={t('timetable.last')} value={last} />
        </AccessibleGroup>
      </Panel>
      {alert && (
        <Banner
          {...ALERT_KIND_STYLES[alert.kind]}
          title={t('timetable.interruption')}
          message={getAlertText(alert, language).title}
          onPress={() => router.navigate(getAlertHref(alert.id))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.md,
  },
  figure: { alignItems: 'center' },
});
