import { isTimetableExpired } from '@ochava/engine/city/timetable-expiry.ts';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCity } from '@/core/api/city-context';
import { useNow } from '@/core/api/use-now';
import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { SectionHeading } from '@/core/components/section-heading';
import type { Formatters } from '@/core/i18n/formatters';
import { createTimeFormatters } from '@/core/i18n/time-formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { selectUsableBundle } from '@/core/offline/bundle-store';
import type { UpdateStatus } from '@/core/offline/bundle-updater';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';

function formatMegabytes({ language }: Formatters, byteCount: number): string {
  return (Math.ceil(byteCount / 100_000) / 10).toLocaleString(language);
}

function describeStatus(formatters: Formatters, status: UpdateStatus): string {
  const { t } = formatters;
  switch (status.kind) {
    case 'idle':
      return t('offline.upToDate');
    case 'checkFailed':
      return t(status.error.messageKey);
    case 'downloading':
      return t('offline.downloading', { percent: status.percent });
    case 'waitingForWifi':
      return t('offline.waitingForWifi', {
        size: formatMegabytes(formatters, status.downloadByteCount),
      });
    default:
      return t(`offline.${status.kind}`);
  }
}

function BundleRow(): ReactNode {
  const formatters = useFormatters();
  const { t, formatTimestamp } = formatters;
  const { timeZone } = useCity();
  const now = useNow(60_000);
  const bundle = useStore(useAppCore().bundleStore, selectUsableBundle);
  const row = { icon: CloudDownload, title: t('offline.title') };
  if (!bundle) return <ListRow {...row} tone="neutral" subtitle={t('offline.notSaved')} />;

  const isExpired = isTimetableExpired(bundle.lastServiceDate, timeZone, now);
  const savedText = t('offline.saved', {
    time: formatTimestamp(new Date(bundle.confirmedAtMs), now),
    size: formatMegabytes(formatters, bundle.byteCount),
  });
  // A date without a time is parsed as midnight UTC.
  const date = createTimeFormatters(t, 'UTC').formatDate(bundle.lastServiceDate);
  const validityText = t(isExpired ? 'offline.expired' : 'offline.validUntil', { date });
  return (
    <ListRow
      {...row}
      tone={isExpired ? 'warning' : 'primary'}
      subtitle={savedText}
      label={[row.title, ...savedText.split(' · '), validityText].join(', ')}
    >
      <AppText variant="caption" color={isExpired ? 'warning' : 'textSecondary'}>
        {validityText}
      </AppText>
    </ListRow>
  );
}

function ProgressBar({ percent }: { readonly percent: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.neutralTint }]}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

export function OfflineSection(): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { bundleUpdater, showToast } = useAppCore();
  const status = useStore(bundleUpdater.statusStore);

  async function updateBundle(): Promise<void> {
    const finalStatus = await bundleUpdater.updateNow();
    const message = describeStatus(formatters, finalStatus);
    showToast(finalStatus.kind === 'idle' ? { message } : { kind: 'error', message });
  }

  return (
    <>
      <SectionHeading title={t('offline.heading')} />
      <ListGroup>
        <BundleRow />
        <View style={styles.update}>
          {status.kind !== 'idle' && (
            <AppText
              variant="secondary"
              color={status.kind === 'downloadFailed' ? 'danger' : 'textSecondary'}
            >
              {describeStatus(formatters, status)}
            </AppText>
          )}
          {status.kind === 'downloading' && <ProgressBar percent={status.percent} />}
          <Button
            title={t('offline.updateNow')}
            icon={RefreshCw}
            variant="tinted"
            size="small"
            isBusy={status.kind === 'checking' || status.kind === 'downloading'}
            onPress={() => void updateBundle()}
          />
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  update: { gap: SPACING.sm, paddingVertical: SPACING.md },
  track: { height: 6, borderRadius: 3 },
});
