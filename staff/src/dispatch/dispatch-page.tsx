import type { TaxiRequest, TaxiStatus } from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { CarTaxiFront, Hourglass, Phone } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/core/theme/colors';

import { Tag } from '../components/badges.tsx';
import { Banner } from '../components/banner.tsx';
import { Panel, SelectableCard } from '../components/panel.tsx';
import { EmptyState, QueryState } from '../components/query-state.tsx';
import { getAddressQuery } from '../core/queries.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import { CityMap, MapFocus } from '../map/city-map.tsx';
import { Pin } from '../map/map-features.tsx';
import { getPickup, taxiQueueQuery } from './taxi-queue.ts';
import { TaxiRequestForm } from './taxi-request-form.tsx';

const STATUS_TONES: Partial<Record<TaxiStatus, Tone>> = {
  searching: 'warning',
  assigned: 'primary',
};

interface RequestSummaryProps {
  readonly request: TaxiRequest;
  readonly position: number;
  readonly nowMs: number;
}

function RequestSummary({ request, position, nowMs }: RequestSummaryProps): ReactElement {
  const { t, formatClockTime } = useFormatters();
  const { status, plate, expectedArrivalAt, note, phone, createdAt } = request;
  const pickup = getPickup(request);
  const { data, isPending } = useQuery(getAddressQuery(pickup));
  const coordinatesText = pickup.map((degrees) => degrees.toFixed(5)).join(', ');
  const waitingMin = Math.max(0, Math.floor((nowMs - Date.parse(createdAt)) / 60_000));
  return (
    <>
      <span className="row spread">
        {status === 'assigned' ? (
          <Tag tone="primary" icon={CarTaxiFront}>
            {expectedArrivalAt
              ? t('dispatch.assigned', { plate, time: formatClockTime(expectedArrivalAt) })
              : plate}
          </Tag>
        ) : (
          <Tag tone="warning" icon={Hourglass}>
            {t('dispatch.searching')}
          </Tag>
        )}
        <span className="secondary">{t('dispatch.waiting', { count: waitingMin })}</span>
      </span>
      <strong className="headline numbered">
        <span className="pin" data-tone={STATUS_TONES[status]}>
          {position}
        </span>
        {isPending ? t('common.loading') : (data?.place?.name ?? coordinatesText)}
      </strong>
      {note && <q className="plain-text">{note}</q>}
      <span className="secondary">{phone}</span>
    </>
  );
}

export function DispatchPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(taxiQueueQuery);
  const [selectedId, setSelectedId] = useState<string>();
  const requests = query.data?.taxiRequests ?? [];
  const selectedRequest = requests.find(({ id }) => id === selectedId);
  const searchingCount = requests.filter(({ status }) => status === 'searching').length;
  const nowMs = Math.max(query.dataUpdatedAt, query.errorUpdatedAt);
  return (
    <main className="workspace">
      <Panel title={t('dispatch.title')}>
        <QueryState query={query}>
          {() => (
            <>
              <p className="secondary" role="status">
                {t('dispatch.searchingCount', { count: searchingCount })}
              </p>
              {selectedId && !selectedRequest && (
                <Banner tone="neutral">{t('dispatch.closed')}</Banner>
              )}
              {requests.length === 0 && (
                <EmptyState icon={CarTaxiFront} message={t('dispatch.empty')} />
              )}
              <ul className="stack">
                {requests.map((request, index) => (
                  <SelectableCard
                    key={request.id}
                    isSelected={request === selectedRequest}
                    onSelect={() =>
                      setSelectedId(request.id === selectedId ? undefined : request.id)
                    }
                    summary={
                      <RequestSummary request={request} position={index + 1} nowMs={nowMs} />
                    }
                  >
                    <a className="link" href={`tel:${request.phone}`}>
                      <Phone /> {t('dispatch.call')}
                    </a>
                    <TaxiRequestForm request={request} />
                  </SelectableCard>
                ))}
              </ul>
            </>
          )}
        </QueryState>
      </Panel>
      <CityMap>
        <MapFocus coordinates={(selectedRequest ? [selectedRequest] : requests).map(getPickup)} />
        {requests.map((request, index) => (
          <Pin
            key={request.id}
            coordinate={getPickup(request)}
            label={request.phone}
            tone={STATUS_TONES[request.status]}
            onPress={() => setSelectedId(request.id)}
          >
            {index + 1}
          </Pin>
        ))}
      </CityMap>
    </main>
  );
}
