import { getAlertText, isNetworkNotice, type Notice } from '@ochava/contract';
import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useStopLookup } from '@/core/api/use-stop-lookup';
import { AppText } from '@/core/components/app-text';
import { CityTimeNote } from '@/core/components/city-time-note';
import { ConnectionBanner, type RefreshableQuery } from '@/core/components/connection-banner';
import { IconCircle } from '@/core/components/icon-circle';
import { LineBadge } from '@/core/components/line-badge';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getLineHref, getStopHref } from '@/core/navigation/hrefs';

import { listAlertLines } from '../../domain/alert-details';
import { AlertHeader } from './_alert-header';
import { InformationLink } from './_information-link';

interface NoticeDetailProps {
  readonly notice: Notice;
  readonly query: RefreshableQuery;
}

export function NoticeDetail({ notice, query }: NoticeDetailProps): ReactNode {
  const { t, language } = useFormatters();
  const router = useRouter();
  const getStop = useStopLookup();
  const lines = listAlertLines(notice, useApiQuery(getLinesQuery).data ?? []);
  const stopIds = new Set(notice.selectors.flatMap(({ stopId }) => stopId ?? []));
  const stops = [...stopIds].flatMap((stopId) => getStop(stopId) ?? []);
  const { body } = getAlertText(notice, language);

  return (
    <Screen title={t('alerts.noticeEffects.information')}>
      <ConnectionBanner query={query} />
      <AlertHeader alert={notice} lines={lines} />
      {body !== '' && <AppText>{body}</AppText>}
      {notice.url && <InformationLink url={notice.url} />}
      {lines.length > 0 && !isNetworkNotice(notice) && (
        <>
          <SectionHeading title={t('alerts.detail.lines')} />
          <ListGroup>
            {lines.map((line) => (
              <ListRow
                key={line.id}
                leading={<LineBadge line={line} />}
                title={line.longName || t('transit.line', { line: line.shortName })}
                label={`${t('transit.line', { line: line.shortName })}, ${line.longName}`}
                onPress={() => router.navigate(getLineHref(line.id))}
              />
            ))}
          </ListGroup>
        </>
      )}
      {stops.length > 0 && (
        <>
          <SectionHeading title={t('alerts.detail.stops')} />
          <ListGroup>
            {stops.map((stop) => (
              <ListRow
                key={stop.id}
                leading={<IconCircle icon={MapPin} tone="primary" />}
                title={stop.name}
                onPress={() => router.navigate(getStopHref(stop))}
              />
            ))}
          </ListGroup>
        </>
      )}
      <CityTimeNote />
    </Screen>
  );
}
