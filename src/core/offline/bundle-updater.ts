import type { BundleManifest } from '@ochava/contract';
import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { unwrapResult } from '../api/query-client';
import type { ServerClock } from '../api/server-clock';
import type { AppServices } from '../app-services';
import { ApiError } from '../errors/api-error';
import { type BundleStore, openBundleFile, selectUsableBundle } from './bundle-store';

/** A larger download waits for Wi-Fi or for the rider's press. */
const MAX_CELLULAR_BYTE_COUNT = 10_000_000;
/** A download is aborted after this duration without a new byte. */
const STALL_TIMEOUT_MS = 30_000;
/** The delay doubles after each failed download, because each attempt costs mobile data. */
const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 6 * millisecondsInHour;

export type UpdateStatus =
  | { readonly kind: 'idle' | 'checking' | 'appOutdated' | 'downloadFailed' }
  | { readonly kind: 'checkFailed'; readonly error: ApiError }
  | { readonly kind: 'waitingForWifi'; readonly downloadByteCount: number }
  | { readonly kind: 'downloading'; readonly percent: number };

export interface BundleUpdater {
  readonly statusStore: StoreApi<UpdateStatus>;
  /** Updates a bundle that is missing or was confirmed over a day ago. It is cheap to call often. */
  readonly updateIfDue: () => Promise<void>;
  /** Updates on any network, and resolves to the final status. It never rejects. */
  readonly updateNow: () => Promise<UpdateStatus>;
}

interface UpdaterDependencies extends Pick<
  AppServices,
  'transitApi' | 'bundleFiles' | 'networkMonitor'
> {
  readonly bundleStore: BundleStore;
  readonly serverClock: ServerClock;
}

export function createBundleUpdater({
  transitApi,
  bundleFiles,
  networkMonitor,
  bundleStore,
  serverClock,
}: UpdaterDependencies): BundleUpdater {
  const statusStore = createStore<UpdateStatus>(() => ({ kind: 'idle' }));
  const setStatus = (status: UpdateStatus): void => statusStore.setState(status, true);
  const getBundleHash = (): string | undefined =>
    selectUsableBundle(bundleStore.getState())?.sha256;
  let runningUpdate: Promise<UpdateStatus> | undefined;
  let failedDownloadCount = 0;
  let nextAttemptAtMs = 0;

  async function downloadFile({ sha256, byteCount }: BundleManifest): Promise<void> {
    const abortController = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    function reportProgress(writtenByteCount: number): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
      const percent = Math.min(100, Math.floor((100 * writtenByteCount) / byteCount));
      setStatus({ kind: 'downloading', percent });
    }

    reportProgress(0);
    await bundleFiles
      .downloadBundle(sha256, { signal: abortController.signal, onProgress: reportProgress })
      .finally(() => clearTimeout(stallTimer));
  }

  async function saveManifest(manifest: BundleManifest): Promise<void> {
    const previousState = bundleStore.getState();
    const bundle = { ...manifest, confirmedAtMs: serverClock.getNow().getTime() };
    if (await bundleStore.saveState({ bundle })) return;
    await bundleStore.saveState(previousState);
    throw new Error(`The manifest of bundle ${manifest.sha256} could not be stored`);
  }

  async function installBundle(manifest: BundleManifest): Promise<void> {
    try {
      await downloadFile(manifest);
      await openBundleFile(bundleFiles, manifest);
      await saveManifest(manifest);
    } finally {
      await bundleFiles.deleteFilesExcept(getBundleHash()).catch(console.warn);
    }
  }

  async function updateBundle(isRequested: boolean): Promise<UpdateStatus> {
    await bundleStore.hydration;
    const manifest = await unwrapResult(transitApi.getBundleManifest());
    const { formatVersion, sha256, downloadByteCount } = manifest;
    if (formatVersion !== CITY_FORMAT_VERSION) return { kind: 'appOutdated' };

    if (sha256 === getBundleHash()) {
      await saveManifest(manifest);
    } else {
      const isAllowed =
        isRequested ||
        downloadByteCount <= MAX_CELLULAR_BYTE_COUNT ||
        (await networkMonitor.isOnWifi());
      if (!isAllowed) return { kind: 'waitingForWifi', downloadByteCount };
      await installBundle(manifest);
    }
    return { kind: 'idle' };
  }

  function calculateRetryDelayMs(status: UpdateStatus): number {
    if (status.kind === 'appOutdated') return millisecondsInDay;
    if (status.kind === 'checkFailed' && !status.error.isTransient) return millisecondsInDay;
    if (status.kind !== 'downloadFailed') return 0;
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedDownloadCount - 1), MAX_RETRY_DELAY_MS);
  }

  async function runUpdate(isRequested: boolean): Promise<UpdateStatus> {
    if (isRequested) setStatus({ kind: 'checking' });
    const status = await updateBundle(isRequested).catch((error: unknown): UpdateStatus =>
      error instanceof ApiError ? { kind: 'checkFailed', error } : { kind: 'downloadFailed' },
    );
    if (status.kind === 'downloadFailed') failedDownloadCount++;
    if (status.kind === 'idle') failedDownloadCount = 0;
    nextAttemptAtMs = Date.now() + calculateRetryDelayMs(status);
    runningUpdate = undefined;
    setStatus(status);
    return status;
  }

  async function isUpdateDue(): Promise<boolean> {
    const { kind } = statusStore.getState();
    if (Date.now() < nextAttemptAtMs) return false;
    if (kind === 'waitingForWifi') return networkMonitor.isOnWifi();
    const confirmedAtMs = selectUsableBundle(bundleStore.getState())?.confirmedAtMs ?? 0;
    // The absolute value covers a confirmation that was dated by a clock that ran ahead.
    const ageMs = Math.abs(serverClock.getNow().getTime() - confirmedAtMs);
    return kind !== 'idle' || ageMs >= millisecondsInDay;
  }

  return {
    statusStore,
    updateIfDue: async () => {
      if (await isUpdateDue()) await (runningUpdate ??= runUpdate(false));
    },
    updateNow: async () => {
      const status = await runningUpdate;
      return status?.kind === 'idle' ? status : (runningUpdate ??= runUpdate(true));
    },
  };
}
