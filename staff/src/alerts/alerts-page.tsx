import {
  type EditableAlert,
  editableAlertSchema,
  editableAlertsResponseSchema,
} from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { CircleStop, Copy, Route, TriangleAlert } from 'lucide-react';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Tag } from '../components/badges.tsx';
import { Banner } from '../components/banner.tsx';
import { ConfirmButton } from '../components/confirm-dialog.tsx';
import { SegmentedControl } from '../components/fields.tsx';
import { Panel, SelectableCard } from '../components/panel.tsx';
import { EmptyState, QueryState } from '../components/query-state.tsx';
import { RecordActions } from '../components/record-actions.tsx';
import { sendRequest } from '../core/api.ts';
import { getResourceQuery, queryClient, useNetwork } from '../core/queries.ts';
import { useSavedId } from '../core/use-saved-id.ts';
import { CityMap, MapFocus } from '../map/city-map.tsx';
import { AlertLayers, listSegmentCoordinates } from './alert-layers.tsx';
import { getAlertMode } from './alert-scope.ts';
import { AlertSummary } from './alert-summary.tsx';

const STATUSES = editableAlertSchema.shape.status.options;
const alertsQuery = {
  ...getResourceQuery('/admin/alerts', editableAlertsResponseSchema),
  refetchInterval: 30_000,
};

async function endAlert(id: string): Promise<void> {
  await sendRequest(`/admin/alerts/${id}/end`, { method: 'POST' });
  await queryClient.invalidateQueries({ queryKey: alertsQuery.queryKey });
}

interface AlertCardProps {
  readonly alert: EditableAlert;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

function AlertCard({ alert, ...selection }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, title, body, status } = alert;
  const needsReview = alert.unresolvedReason !== null && status !== 'ended';
  const summary = (
    <>
      <AlertSummary
        {...alert}
        scope={{ ...alert, mode: getAlertMode(alert) }}
        lineIds={alert.affectedLineIds}
        segments={alert.affectedSegments}
      />
      {needsReview && (
        <Tag tone="danger" icon={TriangleAlert}>
          {t('common.needsReview')}
        </Tag>
      )}
    </>
  );
  return (
    <SelectableCard {...selection} summary={summary}>
      {needsReview && <Banner tone="warning">{t('alerts.unresolved')}</Banner>}
      {body && <p className="plain-text">{body}</p>}
      <RecordActions collection="alerts" record={alert}>
        <Link className="button" to={`${id}/copy`}>
          <Copy /> {t('alerts.copy')}
        </Link>
        {status !== 'ended' && (
          <ConfirmButton
            icon={CircleStop}
            actionLabel={t('alerts.endNow')}
            question={t('alerts.endQuestion', { title })}
            message={t('alerts.endMessage')}
            onConfirm={() => endAlert(id)}
          />
        )}
      </RecordActions>
    </SelectableCard>
  );
}

export function AlertsPage(): ReactElement {
  const { t } = useTranslation();
  const network = useNetwork();
  const query = useQuery(alertsQuery);
  const [selectedStatus, setSelectedStatus] = useState<EditableAlert['status']>();
  const savedId = useSavedId();
  const [selectedId, setSelectedId] = useState(savedId);
  const allAlerts = query.data?.alerts;
  const savedStatus = allAlerts?.find(({ id }) => id === savedId)?.status;
  const status = selectedStatus ?? (savedStatus === 'upcoming' ? 'upcoming' : 'current');
  const listAlerts = (value: EditableAlert['status']): EditableAlert[] =>
    allAlerts?.filter((alert) => alert.status === value) ?? [];
  const alerts = listAlerts(status);

  // The map shows the selected alert, or else every alert of the tab that has not ended.
  const drawnAlerts = useMemo(() => {
    const tabAlerts = (allAlerts ?? [])
      .filter((alert) => alert.status === status)
      .map((alert) => ({ ...alert, mode: getAlertMode(alert) }));
    const selectedAlert = tabAlerts.find(({ id }) => id === selectedId);
    if (selectedAlert) return [selectedAlert];
    return status === 'ended' ? [] : tabAlerts;
  }, [allAlerts, status, selectedId]);
  const segments = drawnAlerts.flatMap(({ affectedSegments }) => affectedSegments);

  return (
    <main className="workspace">
      <Panel title={t('alerts.title')} createLabel={t('alerts.new')}>
        <SegmentedControl
          label={t('alerts.status')}
          options={STATUSES.map((value) => ({
            value,
            label: `${t(`alerts.statuses.${value}`)} ${listAlerts(value).length || ''}`,
          }))}
          value={status}
          onChange={setSelectedStatus}
        />
        <QueryState query={query}>
          {() =>
            alerts.length === 0 ? (
              <EmptyState icon={Route} message={t(`alerts.empty.${status}`)} />
            ) : (
              <ul className="stack">
                {alerts.map((alert) => (
                  <AlertCard
                    key={alert.id}
                    alert={alert}
                    isSelected={alert.id === selectedId}
                    onSelect={() => setSelectedId(alert.id === selectedId ? undefined : alert.id)}
                  />
                ))}
              </ul>
            )
          }
        </QueryState>
      </Panel>
      <CityMap>
        <MapFocus coordinates={listSegmentCoordinates(network, segments)} />
        <AlertLayers alerts={drawnAlerts} />
      </CityMap>
    </main>
  );
}
